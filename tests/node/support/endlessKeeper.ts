// Upgrades the shop in the folder given, then sells, copies and swaps until it is killed. It prints an empty line
// as it starts, and each sale's id once it is confirmed.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';
import { nodeFolder } from '@/tools/nodeDriver';
import { nodeKeeper } from '@/tools/nodeKeeper';
import { backupOf, bringBack, restore } from './backups';
import { productDraft, saleDraft } from './shop';

async function run() {
  let day = 0;
  const keeper = nodeKeeper(nodeFolder(process.argv[2]), () => new Date(2026, 4, day));
  const shop = keeper.repository;
  writeSync(1, '\n');
  await keeper.open();
  await shop.saveProduct(productDraft('kept tea'));
  for (; ; day++) {
    writeSync(1, `${(await shop.saveSale(saleDraft(randomUUID(), [['kept tea', 1000]]))).id}\n`);
    await keeper.upkeep();
    await (day % 2 ? restore(keeper, await backupOf(shop)) : bringBack(keeper));
  }
}

void run();
