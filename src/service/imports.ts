// A file's rows against what is saved. The preview and the import make the same plan.
import { inChunks } from '../rules/collections';
import { familyPlacer } from '../rules/csv/families';
import { sift, type RowProblem } from '../rules/csv/lines';
import { isPackRow, pairParties, pairProducts, type SavedAs } from '../rules/csv/match';
import { plannedParty, restatesDebt } from '../rules/csv/partyPlan';
import type { PartyRow } from '../rules/csv/partyRows';
import { planOf, type ImportPlan, type PlannedParty, type PlannedRow } from '../rules/csv/plan';
import type { ImportRows } from '../rules/csv/preview';
import { productPlanner } from '../rules/csv/productPlan';
import type { ProductRow } from '../rules/csv/productRows';
import { UNPACED, stage, type Pace } from '../rules/slices';
import type { PartyDraft, ProductDraft } from '../types/drafts';
import type { Context } from './context';
import { isLocked, storeParties } from './parties';
import { storeProducts, unitProblem } from './products';
import { IN_ENTRY_ORDER } from './walk';

const CHUNK = 500;

async function allSaved<Item>(find: (query: typeof IN_ENTRY_ORDER) => Promise<Item[]>, pace: Pace) {
  const items: Item[] = [];
  for (let offset = 0; offset === items.length; offset += CHUNK) {
    await pace(0);
    items.push(...(await find({ ...IN_ENTRY_ORDER, offset, limit: CHUNK })));
  }
  return items;
}

const paired = <Row extends ProductRow | PartyRow, Item>(
  rows: Row[],
  savedAs: SavedAs<Row, Item>,
  problems: RowProblem[],
  pace: Pace,
) => sift(rows, problems, pace, (row) => ({ line: row.line, name: row.name, row, old: savedAs(row) }));

/** Asks the storage about each saved item whose row raises the question. The answers are by the item's id. */
async function answersAbout<Row, Item extends { id: string }, Answer>(
  pairs: { row: Row; old?: Item }[],
  raises: (row: Row, old: Item) => boolean,
  ask: (row: Row, old: Item) => Promise<Answer>,
  pace: Pace,
) {
  const answers = new Map<string, Answer>();
  for (const [done, { row, old }] of pairs.entries()) {
    if (!old || !raises(row, old)) continue;
    await pace(done / pairs.length);
    answers.set(old.id, await ask(row, old));
  }
  return answers;
}

async function planProducts(
  { tables, newId }: Context,
  rows: ProductRow[],
  problems: RowProblem[],
  pace: Pace,
) {
  const saved = await allSaved((query) => tables.findProducts(query), pace);
  const savedAs = await pairProducts(rows, saved, stage(pace, 0, 0.3));
  const pairs = await paired(rows, savedAs, problems, stage(pace, 0.3, 0.35));
  const recosted = pairs.flatMap(({ row, old }) =>
    old && (row.details.costPrice ?? old.costPrice) !== old.costPrice ? old.id : [],
  );
  const purchased: string[] = [];
  for (const ids of inChunks(recosted, CHUNK))
    purchased.push(...(await tables.productsWith(['purchase'], ids)));
  const unitProblems = await answersAbout(
    pairs,
    (row, old) => (row.details.unit ?? old.unit) !== old.unit && !isPackRow(row, old),
    ({ details }, old) => unitProblem(tables, old, details.unit ?? old.unit),
    stage(pace, 0.35, 0.4),
  );
  const place = await familyPlacer(saved, pairs, newId, stage(pace, 0.4, 0.45));
  const plan = productPlanner({ purchased: new Set(purchased), unitProblems, place, newId });
  return planOf(
    await sift(pairs, problems, stage(pace, 0.45, 1), ({ row, old }) => plan(row, old)),
    problems,
  );
}

async function planParties(
  { tables, stamp, newId }: Context,
  rows: PartyRow[],
  problems: RowProblem[],
  pace: Pace,
) {
  const saved = await allSaved((query) => tables.findParties(query), pace);
  const savedAs = await pairParties(rows, saved, stage(pace, 0, 0.3));
  const pairs = await paired(rows, savedAs, problems, stage(pace, 0.3, 0.35));
  const locked = await answersAbout(
    pairs,
    restatesDebt,
    (_, { id }) => isLocked(tables, id),
    stage(pace, 0.35, 0.6),
  );
  const ledger = { locked, today: stamp.day, newId };
  const planned = await sift(pairs, problems, stage(pace, 0.6, 1), ({ row, old }) =>
    plannedParty(row, old, ledger),
  );
  return planOf(planned, problems);
}

const planFor = async (
  context: Context,
  { kind, rows, problems }: ImportRows,
  pace: Pace,
): Promise<ImportPlan> =>
  kind === 'products'
    ? { kind, ...(await planProducts(context, rows, [...problems], pace)) }
    : { kind, ...(await planParties(context, rows, [...problems], pace)) };

/** New items get their real ids only when they are saved. */
export const planImport = (context: Context, rows: ImportRows, pace = UNPACED) =>
  planFor({ ...context, newId: () => 'new' }, rows, pace);

const productDraft = ({ before, after, changed }: PlannedRow<ProductDraft>): ProductDraft =>
  before && !changed.includes('costPrice') ? { ...after, costPrice: undefined } : after;

function partyDraft({
  before,
  after: { balance, owedSince, ...details },
}: PlannedRow<PlannedParty>): PartyDraft {
  const stands = balance === before?.balance && owedSince === before.owedSince;
  return stands ? details : { ...details, opening: { amount: balance, day: owedSince ?? undefined } };
}

export async function runImport(context: Context, rows: ImportRows, pace = UNPACED) {
  async function store<Draft>(
    drafts: Draft[],
    save: (context: Context, drafts: Draft[]) => Promise<unknown>,
  ) {
    const chunks = inChunks(drafts, CHUNK);
    for (const [index, chunk] of chunks.entries()) {
      await save(context, chunk);
      await stage(pace, 0.2, 1)((index + 1) / chunks.length);
    }
  }
  const plan = await planFor(context, rows, stage(pace, 0, 0.2));
  if (plan.kind === 'products')
    await store([...plan.added, ...plan.updated].map(productDraft), storeProducts);
  else await store([...plan.added, ...plan.updated].map(partyDraft), storeParties);
  return { added: plan.added.length, updated: plan.updated.length, problems: plan.problems };
}
