import { z } from 'zod';
import { byId, fromKeys } from '../../rules/collections';
import type { BackupSummary } from '../../types/backup';
import type { ShopRecord } from '../../types/records';
import type { Tables } from '../../types/storage';
import { settleAccounts } from '../accounts';
import { faultsAgainst } from '../audit/audit';
import { Recount } from '../audit/recount';
import { putSettings } from '../settings';
import { enterClosings } from '../upgrade';
import { ensureValid, formatOf, type Section } from './format';
import { closingSchema, type Closing } from './format1';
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
  let format = formatOf(1);
  const counts = fromKeys(format.lists, () => 0);
  const closings: Closing[] = [];
  const singles = new Map<Section, unknown>();
  let sales = 0;

  async function visit(section: Section, items: unknown[]) {
    const each = <Schema extends z.ZodType>(schema: Schema) => items.map((item) => shaped(schema, item));
    switch (section) {
      case 'version':
        return void (format = formatOf(items[0]));
      case 'format':
      case 'counts':
        return void singles.set(section, items[0]);
      case 'shop': {
        singles.set(section, items[0]);
        const { settings } = shaped(format.shop, items[0]);
        await beforeClearing?.();
        await tables.clearShop();
        return putSettings(tables, settings);
      }
      case 'products': {
        const products = recount.addProducts(each(format.product));
        ensureNone(recount.faults);
        await tables.putProducts(products);
        break;
      }
      case 'parties':
        await tables.putParties(recount.addParties(each(format.party)));
        break;
      case 'closings':
        closings.push(...each(closingSchema));
        break;
      case 'records': {
        const records = each(format.record);
        await loadRecords(tables, recount, records);
        sales += records.filter((record) => record.kind === 'sale').length;
      }
    }
    counts[section] += items.length;
  }

  await readBackup(feed, visit);
  const { settings, savedAt, nextSaleNumber, nextSeq } = shaped(format.shop, singles.get('shop'));
  const promised = shaped(z.record(z.enum(format.lists), z.int()), singles.get('counts'));
  const complete = format.lists.every((list) => counts[list] === promised[list]);
  ensureValid(complete && nextSaleNumber === recount.lastSaleNumber + 1, 'items are missing');

  await tables.putStock([...recount.products.values()]);
  await settleAccounts(tables, [...recount.parties.values()]);
  ensureNone(await faultsAgainst(tables, recount));
  ensureValid(new Set(closings.map(({ day }) => day)).size === closings.length, 'repeated closing');
  await tables.reserveSeq(nextSeq - 1);
  await enterClosings(tables, closings);

  const { products, parties, records } = counts;
  return { shopName: settings.shopName, savedAt, products, parties, sales, records } satisfies BackupSummary;
}
