import { readFile } from 'node:fs/promises';
import { bytesToImport, evidentGrid, readGrids } from '@/src/rules/csv/file';
import type { ImportKind } from '@/src/rules/csv/header';
import type { Plan } from '@/src/rules/csv/plan';
import { readRows, type ImportRows } from '@/src/rules/csv/preview';
import { Refusal, ensure } from '@/src/rules/refusal';
import type { Repository } from '@/src/service/repository';

export interface ImportStep {
  kind: ImportKind;
  file: string;
  letters?: string;
}

/** A step cannot answer a question, so a file that raises one is refused. */
async function rowsIn(shop: Repository, { kind, file, letters }: ImportStep): Promise<ImportRows> {
  const content = await readFile(file);
  const bytes = await bytesToImport({ name: file, size: content.length, read: async () => content });
  const grids = await readGrids(bytes, kind, letters);
  ensure(grids, 'required', 'letters');
  const grid = evidentGrid(grids);
  ensure(grid, 'required', 'tab');
  const { currency } = (await shop.getSettings()) ?? {};
  const rows = await readRows(grid, kind === 'products' ? { kind } : { kind, type: 'customer' }, {
    currency,
  });
  if (rows.ask === null) return rows;
  throw new Refusal(
    'required',
    `${rows.ask} (${rows.ask === 'columns' ? rows.missing.join(', ') : rows.doubt})`,
  );
}

export const importFile = async (shop: Repository, step: ImportStep) =>
  shop.runImport(await rowsIn(shop, step));

const answer = <Draft>(plan: Plan<Draft>, shown: (after: Draft, line: number) => object) => ({
  ok: true,
  rows: [...plan.added, ...plan.updated, ...plan.unchanged]
    .sort((a, b) => a.line - b.line)
    .map(({ after, line }) => shown(after, line)),
  problems: plan.problems.map(({ line }) => line),
});

const byLine = <Row extends { line: number }>(rows: Row[]) => new Map(rows.map((row) => [row.line, row]));

/** Each row as the file gives it, with the saved item's name, unit and price where it has none. */
export async function importPreview(shop: Repository, step: ImportStep) {
  const read = await rowsIn(shop, step);
  const plan = await shop.planImport(read);
  if (plan.kind === 'parties') {
    const rows = byLine(read.kind === plan.kind ? read.rows : []);
    return answer(plan, ({ name }, line) => {
      const { phone = null, balance = 0 } = rows.get(line) ?? {};
      return { name, phone, opening: balance };
    });
  }
  const rows = byLine(read.kind === plan.kind ? read.rows : []);
  return answer(plan, ({ name, unit, salePrice }, line) => {
    const { codes, details, quantity = null } = rows.get(line) ?? {};
    return {
      name,
      code: codes?.[0] ?? null,
      unit,
      price: salePrice,
      cost: details?.costPrice ?? null,
      qty: quantity,
    };
  });
}
