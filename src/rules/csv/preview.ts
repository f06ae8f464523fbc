// What a grid says, row by row, or the question that the owner must answer first.
import { PARTY_TYPES, type PartyType } from '../../types/records';
import type { Routes } from '../../types/routes';
import { distinct, sumOf } from '../collections';
import type { Mark } from '../numbers';
import { Refusal, ensure } from '../refusal';
import { UNPACED, inSlices, stage, type Pace } from '../slices';
import { caseKey, phoneKey } from '../text';
import type { Cells } from './cells';
import type { DateOrder } from './dates';
import type { Grid } from './grid';
import type { Columns } from './header';
import { cellsOf, currencyCheck, notationOf, sift, type RowProblem } from './lines';
import { styleCompleter } from './options';
import { partyRow, type PartyRow } from './partyRows';
import { productRow, rowJoiner, type ProductRow } from './productRows';
import { strayCheck } from './stray';
import { OWED_SINCE, bare, spellings, type CsvField } from './words';

/** The owner's answers, which overrule what the file suggests. */
export interface Choices {
  columns?: Columns;
  mark?: Mark;
  order?: DateOrder;
  /** The shop's currency. If it is not one that we know, the first one in the file stands for it. */
  currency?: string;
}

/** A field whose column is not known, or a side of the ledger whose balances may run the other way round. */
export type Unsettled = CsvField | PartyType;

export type Doubt = { ask: 'columns'; missing: Unsettled[] } | { ask: 'mark' | 'order'; doubt: string };

export type ImportRows = { ask: null; problems: RowProblem[] } & (
  { kind: 'products'; rows: ProductRow[] } | { kind: 'parties'; rows: PartyRow[] }
);

function missingColumns({ unsure }: Grid, columns: Columns): CsvField[] {
  const identified = [columns.name, columns.barcode, columns.sku].some(
    (column) => typeof column === 'number',
  );
  return distinct([identified ? null : 'name', ...unsure.filter((field) => columns[field] === undefined)]);
}

/** Few accounts of a shop are in credit, so such a file probably counts debts the other way round. */
function mostlyInCredit(rows: PartyRow[], type: PartyType): boolean {
  const balances = rows.filter((row) => row.type === type).map((row) => row.balance ?? 0);
  return (sumOf(balances, Math.sign) || sumOf(balances, Number)) < 0;
}

/** In a dated list, rows of one name are that account's entries, and none of them is its balance. */
async function oneRowEach(rows: PartyRow[], dated: boolean, problems: RowProblem[], pace: Pace) {
  const accountOf = ({ type, name, phone = '' }: PartyRow) => `${type}\t${caseKey(name)}\t${phoneKey(phone)}`;
  const [firsts, lasts] = [new Map<string, PartyRow>(), new Map<string, PartyRow>()];
  // A row that could not be read may be one more entry.
  const unread = new Set(problems.map(({ name }) => name));
  await inSlices(rows, stage(pace, 0, 0.5), (row) => {
    const account = accountOf(row);
    (firsts.has(account) ? lasts : firsts).set(account, row);
  });
  return sift(rows, problems, stage(pace, 0.5, 1), (row) => {
    const account = accountOf(row);
    ensure(!dated || !(lasts.has(account) || unread.has(row.name)), 'datedEntries');
    ensure(!phoneKey(row.phone ?? '') || firsts.get(account) === row, 'repeatedItem');
    return row;
  });
}

export async function readRows(
  grid: Grid,
  target: Routes['Import'],
  { columns = grid.columns, currency, ...answers }: Choices = {},
  pace = UNPACED,
): Promise<Doubt | ImportRows> {
  const missing = missingColumns(grid, columns);
  if (missing.length > 0) return { ask: 'columns', missing };

  const problems: RowProblem[] = [];
  const strayIn = strayCheck(grid, columns);
  const named = grid.rows.map((row) => ({ row, line: row.line, name: row.cells[columns.name ?? -1] }));
  const lines = await sift(named, problems, stage(pace, 0, 0.15), (each) => {
    const problem = strayIn(each.row);
    if (problem) throw new Refusal(problem);
    return each;
  });

  const shown = await notationOf(
    lines.map(({ row }) => row),
    columns,
    stage(pace, 0.15, 0.4),
  );
  for (const ask of ['mark', 'order'] as const) {
    const { doubt } = shown[ask];
    if (!answers[ask] && doubt !== undefined) return { ask, doubt };
  }
  const { mark = shown.mark.way, order = shown.order.way } = answers;

  const ensureCurrency = currencyCheck(cellsOf({ cells: grid.titles }, columns), currency);
  const readAs = <Row>(
    read: (line: number, cell: Cells) => Row | null,
    complete = (cell: Cells): Cells | null => cell,
  ) =>
    sift(lines, problems, stage(pace, 0.4, 0.9), ({ row }) => {
      const cell = complete(cellsOf(row, columns, mark));
      if (cell) ensureCurrency(cell);
      return cell && read(row.line, cell);
    });
  const last = stage(pace, 0.9, 1);

  if (target.kind === 'products') {
    const apart = await readAs((line, cell) => productRow(line, cell, mark), styleCompleter());
    return {
      ask: null,
      kind: 'products',
      rows: await sift(apart, problems, last, rowJoiner(apart)),
      problems,
    };
  }

  const all = await readAs((line, cell) => partyRow(line, cell, { columns, mark, order, type: target.type }));
  const isOurs = grid.titles.some((title) => spellings(OWED_SINCE).includes(bare(title)));
  const rows = isOurs ? all : await oneRowEach(all, typeof columns.since === 'number', problems, last);
  const turned = PARTY_TYPES.filter(
    (side) => !isOurs && columns.reversed?.[side] === undefined && mostlyInCredit(rows, side),
  );
  return turned.length > 0
    ? { ask: 'columns', missing: turned }
    : { ask: null, kind: 'parties', rows, problems };
}
