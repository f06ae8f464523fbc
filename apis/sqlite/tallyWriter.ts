import { obtain } from '@/src/rules/collections';
import { PARTY_SUMS, PRODUCT_SUMS } from '@/src/rules/tally';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import { FIGURES } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { WHOLE_DAY, periodsOf } from './periods';
import { adding, keyOf, marks, rowWriter } from './sql';

/** Adds rows into a table of totals. Each row goes to several places, and rows that share one are summed first. */
function adder<Field extends string>(table: string, placeMarks: string, fields: readonly Field[]) {
  const write = rowWriter(
    `INSERT INTO ${table}, ${fields.join()})`,
    `${placeMarks}, ${marks(fields.length)}`,
    `ON CONFLICT DO UPDATE SET ${adding(fields)}`,
  );
  return <Row>(
    db: SqlDriver,
    rows: Row[],
    placesOf: (row: Row) => SqlValue[][],
    sumsOf: (row: Row) => Partial<Record<Field, number>>,
  ) => {
    const merged = new Map<string, { place: SqlValue[]; sums: number[] }>();
    for (const row of rows) {
      const part = sumsOf(row);
      for (const place of placesOf(row)) {
        const { sums } = obtain(merged, place.join(), () => ({ place, sums: [] }));
        fields.forEach((field, index) => (sums[index] = (sums[index] ?? 0) + (part[field] ?? 0)));
      }
    }
    return write(
      db,
      [...merged.values()].map(({ place, sums }) => place.concat(sums)),
    );
  };
}

const addHours = adder('hour_totals (day, hour', '?, ?', FIGURES);
const addProducts = adder(
  'product_totals (period, product',
  `?, coalesce(${keyOf('products')}, 0)`,
  PRODUCT_SUMS,
);
const addParties = adder('party_totals (period, side, party', `?, ?, ${keyOf('parties')}`, PARTY_SUMS);

export const tallyWriter = (db: SqlDriver): Pick<TotalTables, 'addTally'> => ({
  async addTally({ hours, products, parties }) {
    await addHours(
      db,
      hours,
      ({ day, hour }) => [hour, WHOLE_DAY].map((part) => [day, part]),
      (row) => row.figures,
    );
    await addProducts(
      db,
      products,
      ({ day, productId }) => periodsOf(day).map((period) => [period, productId]),
      (row) => row,
    );
    await addParties(
      db,
      parties,
      ({ day, side, partyId }) => periodsOf(day).map((period) => [period, side, partyId]),
      (row) => row,
    );
  },
});
