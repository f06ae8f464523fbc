import type { z } from 'zod';
import { byId, fromKeys } from '../../rules/collections';
import type { BackupSummary } from '../../types/backup';
import type { ShopRecord } from '../../types/records';
import type { Tables } from '../../types/storage';
import { faultsAgainst } from '../audit';
import { settleDebts } from '../posting';
import { Recount } from '../recount';
import { putSettings } from '../settings';
import {
  LISTS,
  closingSchema,
  countsSchema,
  ensureValid,
  partySchema,
  productSchema,
  recordSchema,
  shopSchema,
  type Section,
} from './format';
import { readBackup, type Feed } from './read';

function shaped<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  ensureValid(result.success, result.error?.issues[0]?.path.join('.'));
  return result.data;
}

const ensureNone = (faults: string[]) => ensureValid(faults.length === 0, faults[0]);

async function loadRecords(tables: Tables, recount: Recount, records: ShopRecord[]) {
  const ids = [...byId(records).keys()];
  const repeated = ids.length < records.length || (await tables.getRecords(ids)).length > 0;
  ensureValid(!repeated, 'repeated id');
  const tally = await recount.addRecords(tables, records);
  ensureNone(recount.faults);
  await tables.insertRecords(records);
  await tables.addTally(tally);
}

/** Replaces the shop with a backup's. It refuses part way, so it belongs inside a transaction. */
export async function loadBackup(tables: Tables, feed: Feed, beforeClearing?: () => Promise<void>) {
  const recount = new Recount();
  const counts = fromKeys(LISTS, () => 0);
  const singles = new Map<Section, unknown>();
  let sales = 0;

  async function visit(section: Section, items: unknown[]) {
    const each = <Schema extends z.ZodType>(schema: Schema) => items.map((item) => shaped(schema, item));
    switch (section) {
      case 'format':
      case 'version':
      case 'counts':
        return void singles.set(section, items[0]);
      case 'shop': {
        singles.set(section, items[0]);
        const { settings } = shaped(shopSchema, items[0]);
        await beforeClearing?.();
        await tables.clearShop();
        return putSettings(tables, settings);
      }
      case 'products': {
        const products = recount.addProducts(each(productSchema));
        ensureNone(recount.faults);
        await tables.putProducts(products);
        break;
      }
      case 'parties':
        await tables.putParties(recount.addParties(each(partySchema)));
        break;
      case 'closings':
        await tables.putClosings(each(closingSchema));
        break;
      case 'records': {
        const records = each(recordSchema);
        await loadRecords(tables, recount, records);
        sales += records.filter((record) => record.kind === 'sale').length;
      }
    }
    counts[section] += items.length;
  }

  await readBackup(feed, visit);
  const { settings, savedAt, nextSaleNumber } = shaped(shopSchema, singles.get('shop'));
  const promised = shaped(countsSchema, singles.get('counts'));
  const complete = LISTS.every((list) => counts[list] === promised[list]);
  ensureValid(complete && nextSaleNumber === recount.lastSaleNumber + 1, 'items are missing');

  await tables.putStock([...recount.products.values()]);
  await settleDebts(tables, [...recount.parties.values()]);
  ensureNone(await faultsAgainst(tables, recount));

  const { products, parties, records } = counts;
  return { shopName: settings.shopName, savedAt, products, parties, sales, records } satisfies BackupSummary;
}
