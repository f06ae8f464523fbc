// Reads scenario steps as JSON lines, runs each through the app's repository on SQLite, and prints one answer a step.
import { chmodSync, copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { dayOf } from '@/src/rules/days';
import { Refusal } from '@/src/rules/refusal';
import { SHOP } from '@/src/service/safety/layout';
import { nodeFolder } from '../nodeDriver';
import { backUpTo, nodeKeeper, restoreFrom } from '../nodeKeeper';
import { perform } from './actions';
import { answer, type Question } from './questions';
import type { Action } from './steps';

type FileStep = { do: 'open'; file: string } | { do: 'restore'; file?: string };

const root = mkdtempSync(join(tmpdir(), 'replay-'));
process.on('exit', () => rmSync(root, { recursive: true }));
let now = new Date();

/** A phone with nothing on it, or with a copy of this database. */
function newPhone(database?: string) {
  const folder = mkdtempSync(join(root, 'phone-'));
  if (database) {
    copyFileSync(database, join(folder, SHOP));
    chmodSync(join(folder, SHOP), 0o600);
  }
  return nodeKeeper(nodeFolder(folder), () => now);
}

let keeper = newPhone();

async function take(step: Action | FileStep): Promise<unknown> {
  if (step.do === 'open') {
    await keeper.storage.close();
    keeper = newPhone(step.file);
    return keeper.open();
  }
  if (step.do !== 'restore') return perform(keeper.repository, step);
  const exported = join(root, 'backup.json');
  if (!step.file) await backUpTo(keeper.repository, exported).then(keeper.erase);
  return restoreFrom(keeper, step.file ?? exported);
}

async function main() {
  await keeper.open();
  await keeper.repository.saveSettings({ shopName: 'Replay' });

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const step = JSON.parse(line) as (Action | FileStep | Question) & { at?: string };
    if (step.at) now = new Date(step.at);
    try {
      const result =
        'show' in step
          ? await answer(keeper.repository, step, dayOf(now))
          : await take(step).then(() => ({ ok: true }));
      console.log(JSON.stringify(result));
    } catch (error) {
      // A file that cannot be opened is an answer too, since a restore may follow.
      if (!(error instanceof Refusal) && error !== keeper.trouble()?.cause) throw error;
      console.log(JSON.stringify({ ok: false, error: (error as Error).message }));
    }
  }
  await keeper.storage.close();
}

void main();
