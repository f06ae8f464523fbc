// Reads scenario steps as JSON lines, runs each through the app's repository on SQLite, and prints one answer a step.
import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { Refusal } from '@/src/rules/refusal';
import { createRepository } from '@/src/service/repository';
import { nodeDriver } from '../nodeDriver';
import { perform, type Action } from './actions';
import { answer, type Question } from './questions';

async function main() {
  let now = new Date();
  const shop = createRepository({
    storage: await openSqliteStorage(nodeDriver()),
    now: () => now,
    newId: randomUUID,
  });
  await shop.saveSettings({ shopName: 'Replay' });

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const step = JSON.parse(line) as (Action | Question) & { at?: string };
    if (step.at) now = new Date(step.at);
    try {
      const result =
        'show' in step ? await answer(shop, step) : await perform(shop, step).then(() => ({ ok: true }));
      console.log(JSON.stringify(result));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.log(JSON.stringify({ ok: false, error: error.message }));
    }
  }
}

void main();
