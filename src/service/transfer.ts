// CSV files in and out.
import { byId, distinct, inChunks } from '../rules/collections';
import { matchParties, matchProducts } from '../rules/csv/match';
import type { Lined, RowProblem } from '../rules/csv/preview';
import type { PartyRow, ProductRow } from '../rules/csv/rows';
import { ledgerTable, productsTable, salesTable } from '../rules/csv/tables';
import { fitsUnit } from '../rules/money';
import { codeKey } from '../rules/text';
import type { PartyDraft, ProductDraft } from '../types/drafts';
import type { DayRange, Product, ShopRecord } from '../types/records';
import type { Progress } from '../types/reports';
import { withPartyNames, type Context } from './context';
import { storeParties } from './parties';
import { isUnitLocked, storeProducts } from './products';
import { preferences } from './settings';
import { EVERY_ROW, everyParty, everyProduct } from './walk';

export type ImportRows =
  { kind: 'products'; rows: Lined<ProductRow>[] } | { kind: 'parties'; rows: Lined<PartyRow>[] };

export interface ImportPlan {
  added: number;
  updated: number;
  /** Rows that what is already saved rules out. */
  problems: RowProblem[];
}

type Append = (text: string) => Promise<void>;

const CHUNK = 500;

const activeProducts = async ({ tables }: Context) =>
  (await everyProduct(tables)).filter(({ archived }) => !archived);

/** A new item gets its id only when it is saved. */
type Unsaved<Draft> = Omit<Draft, 'id'> & { id?: string };

function updateOf(old: Product, { stated }: ProductRow): ProductDraft {
  const { codes = [], costPrice } = stated;
  return {
    ...old,
    ...stated,
    // A spreadsheet drops a barcode's leading zeros, so the saved spelling stays.
    codes: [...old.codes, ...codes.filter((code) => !old.codes.map(codeKey).includes(codeKey(code)))],
    costPrice: costPrice === old.costPrice ? undefined : costPrice,
  };
}

async function productDrafts(context: Context, rows: Lined<ProductRow>[]) {
  const { tables } = context;
  const matches = matchProducts(rows, await activeProducts(context));
  const drafts: Unsaved<ProductDraft>[] = [];
  const problems: RowProblem[] = [];
  for (const [index, row] of rows.entries()) {
    const old = matches[index];
    const draft = old ? updateOf(old, row) : row.fresh;
    const refuse = (problem: RowProblem['problem']) =>
      problems.push({ line: row.line, name: draft.name, problem });
    if (!old || old.unit === draft.unit) drafts.push(draft);
    else if (await isUnitLocked(tables, old.id)) refuse('unitLocked');
    else if (!fitsUnit(old.quantity, draft.unit)) refuse('unitNeedsWhole');
    else drafts.push(draft);
  }
  return { drafts, problems };
}

async function partyDrafts({ tables }: Context, rows: PartyRow[]) {
  const matches = matchParties(rows, await everyParty(tables));
  const drafts = rows.map((row, index): Unsaved<PartyDraft> => {
    const old = matches[index];
    if (!old) return { ...row, opening: { amount: row.opening } };
    return {
      ...old,
      name: row.name,
      phone: row.phone ?? old.phone,
      note: row.note ?? old.note,
      creditLimit: row.creditLimit ?? old.creditLimit,
    };
  });
  return { drafts, problems: [] };
}

function planOf({ drafts, problems }: { drafts: { id?: string }[]; problems: RowProblem[] }): ImportPlan {
  const updated = drafts.filter((draft) => draft.id !== undefined).length;
  return { added: drafts.length - updated, updated, problems };
}

export const planImport = async (context: Context, { kind, rows }: ImportRows): Promise<ImportPlan> =>
  planOf(await (kind === 'products' ? productDrafts(context, rows) : partyDrafts(context, rows)));

/** What is already saved keeps its stock or its balance. */
export async function runImport(context: Context, { kind, rows }: ImportRows, progress?: Progress) {
  async function store<Draft extends { id?: string }>(
    found: { drafts: Draft[]; problems: RowProblem[] },
    save: (context: Context, drafts: (Draft & { id: string })[]) => Promise<void>,
  ) {
    let done = 0;
    for (const chunk of inChunks(found.drafts, CHUNK)) {
      await save(
        context,
        chunk.map((draft) => ({ ...draft, id: draft.id ?? context.newId() })),
      );
      done += chunk.length;
      progress?.(done, found.drafts.length);
    }
    return planOf(found);
  }
  return kind === 'products'
    ? store(await productDrafts(context, rows), storeProducts)
    : store(await partyDrafts(context, rows), storeParties);
}

async function writeTable<Row>(
  table: { header: string; lines: (rows: Row[]) => string },
  rows: Row[],
  append: Append,
) {
  await append(table.header);
  for (const chunk of inChunks(rows, CHUNK)) await append(table.lines(chunk));
}

export async function exportProducts(context: Context, append: Append): Promise<void> {
  const { language } = await preferences(context);
  await writeTable(productsTable(language), await activeProducts(context), append);
}

export async function exportLedger(context: Context, append: Append): Promise<void> {
  const { language } = await preferences(context);
  const parties = await context.tables.findParties({ ...EVERY_ROW, sort: 'name', archived: false, language });
  await writeTable(ledgerTable(language), parties, append);
}

/** Sales and returns, newest first. */
export async function exportSales(context: Context, range: DayRange, append: Append): Promise<void> {
  const { tables } = context;
  const { header, lines } = salesTable((await preferences(context)).language);
  await append(header);
  let before: ShopRecord | undefined;
  do {
    const records = await tables.findRecords({ kinds: ['sale', 'return'], range, before, limit: CHUNK });
    const sales = byId(await tables.getRecords(distinct(records.map((record) => record.parentId))));
    const entries = (await withPartyNames(tables, records)).map((record) => ({
      record,
      number: (sales.get(record.parentId ?? '') ?? record).number,
      customer: record.partyName,
    }));
    await append(lines(entries));
    before = records[CHUNK - 1];
  } while (before);
}
