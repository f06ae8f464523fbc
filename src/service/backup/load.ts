import { z } from 'zod';
import { NO_SUM, withText } from '../../rules/checksum';
import { byId } from '../../rules/collections';
import type { BackupSummary } from '../../types/backup';
import type { ShopRecord } from '../../types/records';
import type { Settings } from '../../types/settings';
import type { Tables } from '../../types/storage';
import { settleAccounts } from '../accounts';
import { faultsAgainst } from '../audit/audit';
import { Recount } from '../audit/recount';
import { putSettings } from '../settings';
import { enterClosings } from '../upgrade';
import { FORMAT, ensureValid, formatOf, isCarried, type List } from './format';
import { closingSchema, type Closing } from './format1';
import { stateSchema } from './format2';
import { createReader, type Feed } from './read';
import { markBackedUp } from './status';

/** A batch is bounded by its text, so that one of long sales is no larger than one of short sales. */
const BATCH_LENGTH = 1024 * 1024;

function shaped<Item>(schema: z.ZodType<Item>, value: unknown): Item {
  const result = schema.safeParse(value);
  ensureValid(result.success, result.error?.issues[0]?.path.join('.'));
  return result.data;
}

const ensureNone = (faults: string[]) => ensureValid(faults.length === 0, faults[0]);

export const summaryOf = (
  shop: { savedAt: string; settings: Settings },
  recount: Recount,
): BackupSummary => ({
  shopName: shop.settings.shopName,
  savedAt: shop.savedAt,
  products: recount.products.size,
  parties: recount.parties.size,
  sales: recount.lastSaleNumber,
});

async function loadRecords(tables: Tables, recount: Recount, records: ShopRecord[]) {
  const ids = [...byId(records).keys()];
  const repeated = ids.length < records.length || (await tables.getRecords(ids)).length > 0;
  ensureValid(!repeated, 'repeated id');
  const tally = await recount.addRecords(tables, records);
  ensureNone(recount.faults);
  await tables.insertRecords(records);
  await tables.addTally(tally);
}

/** Fills empty tables from a backup. It can refuse part way, and what it has written is then worthless. */
export async function loadBackup(tables: Tables, feed: Feed): Promise<BackupSummary> {
  const file = createReader(feed);
  ensureValid((await file.member('format')) === FORMAT, 'another format');
  const format = formatOf(await file.member('version'));
  const head = await file.member('shop');
  const shop = shaped(format.shop, head);
  const recount = new Recount();
  const counts = new Map<List, number>();
  const closings = new Map<string, Closing>();
  let sum = withText(NO_SUM, JSON.stringify(head));

  async function inBatches<Item>(
    list: List,
    schema: z.ZodType<Item>,
    store: (items: Item[]) => Promise<void>,
  ) {
    let batch: Item[] = [];
    let length = 0;
    await file.list(list, (item) => {
      const text = JSON.stringify(item);
      if (format.summed) sum = withText(sum, text);
      counts.set(list, (counts.get(list) ?? 0) + 1);
      batch.push(shaped(schema, item));
      if ((length += text.length) < BATCH_LENGTH) return;
      const full = batch;
      [batch, length] = [[], 0];
      return store(full);
    });
    await store(batch);
  }

  const loaders: Record<List, () => Promise<void>> = {
    products: () =>
      inBatches('products', format.product, (batch) => {
        const products = recount.addProducts(batch);
        ensureNone(recount.faults);
        return tables.putProducts(products);
      }),
    parties: () =>
      inBatches('parties', format.party, (batch) => tables.putParties(recount.addParties(batch))),
    closings: () =>
      inBatches('closings', closingSchema, async (batch) => {
        for (const closing of batch) {
          ensureValid(!closings.has(closing.day), 'repeated closing');
          closings.set(closing.day, closing);
        }
      }),
    records: () => inBatches('records', format.record, (batch) => loadRecords(tables, recount, batch)),
    state: () =>
      inBatches('state', stateSchema, async (batch) => {
        for (const { key, value } of batch) if (isCarried(key)) await tables.putState(key, value);
      }),
  };

  await putSettings(tables, shop.settings);
  for (const list of format.lists) await loaders[list]();
  const promised = shaped(z.record(z.enum(format.lists), z.int()), await file.member('counts'));
  const complete = format.lists.every((list) => (counts.get(list) ?? 0) === promised[list]);
  ensureValid(complete && shop.nextSaleNumber === recount.lastSaleNumber + 1, 'items are missing');
  if (format.summed) ensureValid((await file.member('checksum')) === sum >>> 0, 'wrong checksum');
  await file.end();

  await tables.putStock([...recount.products.values()]);
  await settleAccounts(tables, [...recount.parties.values()]);
  ensureNone(await faultsAgainst(tables, recount));
  await tables.reserveSeq(shop.nextSeq - 1);
  await enterClosings(tables, [...closings.values()]);
  await markBackedUp({ tables }, { savedAt: shop.savedAt, ...(await tables.getChanges()) });
  return summaryOf(shop, recount);
}
