// Makes the README's pictures from the browser tour. The web build must exist.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'tezgah-'));
execFileSync('npx', ['playwright', 'test', 'tour', '--grep', 'en at 390'], {
  stdio: 'inherit',
  env: { ...process.env, SHOTS: folder },
});
for (const name of ['sell', 'stock', 'party', 'reports']) {
  copyFileSync(join(folder, `${name}-en-390.png`), `docs/screenshots/${name}.png`);
}
rmSync(folder, { recursive: true });
