// Reads scenario steps as JSON lines, runs each through the app's repository on SQLite, and prints one answer a step.
import { randomUUID } from 'node:crypto';
import { copyFileSync, chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { dayOf } from '@/src/rules/days';
import { Refusal } from '@/src/rules/refusal';
import { createRepository } from '@/src/service/repository';
import { upgradeShop } from '@/src/service/upgrade';
import { nodeDriver } from '../nodeDriver';
import { perform } from './actions';
import { answer, type Question } from './questions';
import type { Action } from './steps';

async function main() {
  let now = new Date();
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const open = async (path?: string) =>
    createRepository({
      storage: await openSqliteStorage(nodeDriver(path), upgradeShop),
      now: () => now,
      newId: randomUUID,
    });
  let shop = await open();
  await shop.saveSettings({ shopName: 'Replay' });

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const step = JSON.parse(line) as (Action | Question | { do: 'open'; file: string }) & { at?: string };
    if (step.at) now = new Date(step.at);
    try {
      if ('do' in step && step.do === 'open') {
        const copy = join(folder, randomUUID());
        copyFileSync(step.file, copy);
        chmodSync(copy, 0o600);
        shop = await open(copy);
        console.log(JSON.stringify({ ok: true }));
        continue;
      }
      const result =
        'show' in step
          ? await answer(shop, step, dayOf(now))
          : await perform(shop, step).then(() => ({ ok: true }));
      console.log(JSON.stringify(result));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.log(JSON.stringify({ ok: false, error: error.message }));
    }
  }
}

void main();
