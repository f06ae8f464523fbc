// The CSV files that the owner can share.
import { byId, distinct, inChunks, sumOf } from '../rules/collections';
import { salesTable } from '../rules/csv/salesTable';
import { ledgerTable, productsTable, type CsvTable } from '../rules/csv/tables';
import { TRADE_WITH } from '../rules/kinds';
import { standing } from '../rules/records';
import type { Append } from '../types/platform';
import type { DayRange, ShopRecord } from '../types/records';
import type { Progress } from '../types/reports';
import { withPartyNames, type Context } from './context';
import { preferences } from './settings';
import { EVERY_ROW } from './walk';

const CHUNK = 500;
const ACTIVE = { ...EVERY_ROW, sort: 'name', archived: false } as const;

async function writeTable<Row>(table: CsvTable<Row>, rows: Row[], append: Append) {
  await append(table.header);
  for (const chunk of inChunks(rows, CHUNK)) await append(table.lines(chunk));
}

export async function exportProducts(context: Context, append: Append): Promise<void> {
  const { language } = await preferences(context);
  await writeTable(
    productsTable(language),
    await context.tables.findProducts({ ...ACTIVE, language }),
    append,
  );
}

export async function exportLedger(context: Context, append: Append): Promise<void> {
  const { language } = await preferences(context);
  await writeTable(ledgerTable(language), await context.tables.findParties({ ...ACTIVE, language }), append);
}

/** Sales and returns, newest first. `progress` is called only while there is more to write. */
export async function exportSales(
  context: Context,
  range: DayRange,
  append: Append,
  progress?: Progress,
): Promise<void> {
  const { tables } = context;
  const { header, lines } = salesTable((await preferences(context)).language);
  await append(header);
  const total = sumOf(await tables.buckets(range, 'month'), ({ saleCount }) => saleCount);
  let done = 0;
  let before: ShopRecord | undefined;
  do {
    const records = await tables.findRecords({ kinds: TRADE_WITH.customer, range, before, limit: CHUNK });
    const sales = byId(await tables.getRecords(distinct(records.map((record) => record.parentId))));
    const entries = (await withPartyNames(tables, records)).map((record) => ({
      record,
      number: record.number ?? sales.get(record.parentId ?? '')?.number ?? null,
      customer: record.partyName,
    }));
    await append(lines(entries));
    before = records[CHUNK - 1];
    done += standing(records, 'sale').length;
    if (before) progress?.(done, total);
  } while (before);
}
