// Sells into the file given until it is killed, printing each sale's id once it is confirmed.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';
import { nodeDriver } from '@/tools/nodeDriver';
import { STORAGES, openShop, saleDraft } from './shop';

void openShop(() => STORAGES.sqlite(nodeDriver(process.argv[2]))).then(async ({ shop }) => {
  for (;;) {
    const sale = await shop.saveSale(
      saleDraft(randomUUID(), [['tea', 1000]], { method: 'credit', partyId: 'cafe' }),
    );
    writeSync(1, `${sale.id}\n`);
  }
});
