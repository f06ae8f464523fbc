import { PARTY_SUMS, PRODUCT_SUMS, addInto } from '@/src/rules/tally';
import type { SqlDriver } from '@/src/types/platform';
import type { Day } from '@/src/types/records';
import type { TotalTables } from '@/src/types/storage';
import { hourPeriod, periodsOf } from './periods';
import { adding, forRows } from './sql';

const addFigures = forRows(
  ['period', 'figure', 'amount'],
  `INSERT INTO figure_totals (period, figure, amount) SELECT period, figure, amount FROM given WHERE amount <> 0
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount`,
);
// Without a WHERE, SQLite would read ON as part of a join.
const addProducts = forRows(
  ['period', 'productId', ...PRODUCT_SUMS],
  `INSERT INTO product_totals (period, product, ${PRODUCT_SUMS.join()})
  SELECT period, coalesce((SELECT key FROM products WHERE id = productId), 0), ${PRODUCT_SUMS.join()} FROM given WHERE true
  ON CONFLICT DO UPDATE SET ${adding(PRODUCT_SUMS)}`,
);
const addParties = forRows(
  ['period', 'side', 'partyId', ...PARTY_SUMS],
  `INSERT INTO party_totals (period, side, party, amount, count)
  SELECT period, side, (SELECT key FROM parties WHERE id = partyId), amount, count FROM given WHERE true
  ON CONFLICT DO UPDATE SET ${adding(PARTY_SUMS)}`,
);

/** Each row goes to several periods. Rows of one subject that share a period are summed. */
function byPeriod<Field extends string, Row extends Record<Field, number>>(
  rows: Row[],
  sums: readonly Field[],
  subjectOf: (row: Row) => string,
  periodsFor: (row: Row) => number[],
) {
  const merged = new Map<string, Row & { period: number }>();
  for (const row of rows) {
    for (const period of periodsFor(row)) {
      const key = `${period} ${subjectOf(row)}`;
      const earlier = merged.get(key);
      if (earlier) addInto<Field>(earlier, row, sums);
      else merged.set(key, { period, ...row });
    }
  }
  return [...merged.values()];
}

const dayToYear = ({ day }: { day: Day }) => Object.values(periodsOf(day));

function hourToMonth({ day, hour }: { day: Day; hour: number }) {
  const periods = periodsOf(day);
  return [hourPeriod(day, hour), periods.day, periods.month];
}

export const tallyWriter = (db: SqlDriver): Pick<TotalTables, 'addTally' | 'clearTotals'> => ({
  async addTally({ hours, products, parties }) {
    const amounts = hours.flatMap(({ day, hour, figures }) =>
      Object.entries(figures).map(([figure, amount]) => ({ day, hour, figure, amount })),
    );
    await addFigures(
      db,
      byPeriod(amounts, ['amount'], (row) => row.figure, hourToMonth),
    );
    await addProducts(
      db,
      byPeriod(products, PRODUCT_SUMS, (row) => row.productId, dayToYear),
    );
    await addParties(
      db,
      byPeriod(parties, PARTY_SUMS, (row) => row.partyId, dayToYear),
    );
  },
  clearTotals: () =>
    db.exec('DELETE FROM figure_totals; DELETE FROM product_totals; DELETE FROM party_totals;'),
});
