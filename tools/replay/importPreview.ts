import { readFile } from 'node:fs/promises';
import type { ImportKind } from '@/src/rules/csv/header';
import { previewParties, previewProducts, type Preview } from '@/src/rules/csv/preview';
import { csvBytes, readSheet } from '@/src/rules/csv/sheet';
import { Refusal } from '@/src/rules/refusal';

interface ImportStep {
  kind: ImportKind;
  file: string;
  letters?: string;
}

const answer = <Row>(preview: Preview<Row>, shown: (row: Row) => object) =>
  preview.ask === null
    ? { ok: true, rows: preview.rows.map(shown), problems: preview.problems.map(({ line }) => line) }
    : { ok: false, error: preview.ask };

export async function importPreview({ kind, file, letters }: ImportStep) {
  try {
    const content = await readFile(file);
    const bytes = await csvBytes({ name: file, size: content.length, read: async () => content });
    const sheet = readSheet(bytes, kind, letters);
    if (!sheet) return { ok: false, error: 'letters' };
    if (kind === 'parties') {
      return answer(previewParties(sheet, 'customer'), ({ name, phone, opening }) => ({
        name,
        phone,
        opening,
      }));
    }
    return answer(previewProducts(sheet), ({ fresh }) => ({
      name: fresh.name,
      code: fresh.codes[0] ?? null,
      unit: fresh.unit,
      price: fresh.salePrice,
      cost: fresh.costPrice,
      qty: fresh.startingQuantity,
    }));
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, error: error.message };
    throw error;
  }
}
