import { evidentGrid, readGrids } from '@/src/rules/csv/file';
import { readRows } from '@/src/rules/csv/preview';
import { openShop } from './shop';

export const gridOf = async (file, kind = 'products') =>
  evidentGrid(await readGrids(Buffer.from(file), kind));

/** The rows of a file, or the question that it raises. `answers` are added to the columns that its titles settle. */
async function rowsOf(file, target, { answers = {}, ...choices }) {
  const grid = await gridOf(file, target.kind);
  return readRows(grid, target, { columns: { ...grid.columns, ...answers }, ...choices });
}

export const products = (file, choices = {}) => rowsOf(file, { kind: 'products' }, choices);
export const parties = (file, { type = 'customer', ...choices } = {}) =>
  rowsOf(file, { kind: 'parties', type }, choices);

let emptyShop;

/** What the rows would do to an empty shop. */
export async function planned(reading) {
  const rows = await reading;
  if (rows.ask !== null) throw new Error(`Asks ${JSON.stringify(rows)}`);
  emptyShop ??= await openShop();
  return emptyShop.shop.planImport(rows);
}

export const added = async (reading) => (await planned(reading)).added.map(({ after }) => after);
export const reasons = ({ problems }) => problems.map(({ line, problem }) => `${line} ${problem}`);
export const leftOut = async (reading) => reasons(await planned(reading));

export async function textOf(write) {
  let text = '';
  await write(async (piece) => void (text += piece));
  return text;
}
