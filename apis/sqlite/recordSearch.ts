// Finding records by words. Each place in which a word can stand is followed through an index of its own.
import type { SqlDriver } from '@/src/types/platform';
import type { DayRange } from '@/src/types/records';
import type { RecordSearch } from '@/src/types/storage';
import { allOf, firstRow, holdsWords, kindIn, list, movementsOf, type Clause } from './sql';

/** Up to this many matching products, each one's history is followed. With more, the newest records fill a page. */
const FEW_MATCHES = 200;

/** A word may be in the record's own text, its party's or that of one of its products. */
const IN_ANY_TEXT = `instr(concat_ws(' ', records.search, products.search,
  (SELECT search FROM parties WHERE key = records.party)), ?)`;

const enteredIn = (db: SqlDriver, { from, to }: DayRange) =>
  firstRow<{ first: number; last: number }>(
    db,
    'SELECT coalesce(min(seq), 0) AS first, coalesce(max(seq), 0) AS last FROM records WHERE day BETWEEN ? AND ?',
    [from, to],
  );

/** A query for the `seq` of at least the newest `limit` records that match. */
export async function matchingRecords(db: SqlDriver, search: RecordSearch): Promise<Clause> {
  const { kind, words, number, range, method, before = Number.MAX_SAFE_INTEGER, limit } = search;
  const { first, last } = range ? await enteredIn(db, range) : { first: 0, last: before };
  const keysOf = async (...[sql, ...params]: Clause) =>
    (await db.all<{ key: number }>(sql, params)).map(({ key }) => key);
  const products = await keysOf(
    `SELECT key FROM products WHERE ${allOf(...holdsWords(words)).sql} LIMIT ${FEW_MATCHES + 1}`,
    ...words,
  );
  const parties = await keysOf(
    `SELECT key FROM parties WHERE ${words.map(() => 'instr(search, ?)').join(' OR ')}`,
    ...words,
  );

  function newest(source: string, order: 'seq' | 'record', ...own: Clause[]): Clause {
    const where = allOf(
      [`${order} BETWEEN ? AND ?`, first, Math.min(last, before - 1)],
      [kindIn([kind], 'records')],
      range && ['+day BETWEEN ? AND ?', range.from, range.to],
      method && [`voidedAt IS NULL AND ? IN (method, iif(cardPart > 0, 'card', NULL))`, method],
      ...own,
    );
    return [
      `SELECT seq FROM ${source} WHERE ${where.sql} ORDER BY ${order} DESC LIMIT ?`,
      ...where.params,
      limit,
    ];
  }

  /** The newest of each key, which the query reads as `wanted.value`. */
  const forEach = (keys: number[], [sql, ...params]: Clause): Clause => [
    `SELECT found.seq FROM json_each(?) AS wanted CROSS JOIN records AS found ON found.seq IN (${sql})`,
    list(keys),
    ...params,
  ];

  const holdsAll: Clause = [
    `EXISTS (SELECT 1 FROM lines LEFT JOIN products ON products.key = product
      WHERE record = records.seq AND ${words.map(() => IN_ANY_TEXT).join(' AND ')})`,
    ...words,
  ];
  const partyIndex = kind === 'sale' ? 'records_customer' : 'records_trade';
  const sources = [
    newest('records INDEXED BY records_number', 'seq', ['number IS NOT NULL AND number = ?', number]),
    newest('records INDEXED BY records_text', 'seq', ['search IS NOT NULL'], ...holdsWords(words)),
    forEach(
      parties,
      newest(
        `records INDEXED BY ${partyIndex}`,
        'seq',
        ['party IS NOT NULL AND party = wanted.value'],
        holdsAll,
      ),
    ),
    products.length > FEW_MATCHES
      ? newest('records', 'seq', holdsAll)
      : forEach(
          products,
          newest(`${movementsOf([kind])} CROSS JOIN records ON seq = record`, 'record', [
            `product = wanted.value AND ${kindIn([kind], 'movements')}`,
          ]),
        ),
  ];
  return [
    sources.map(([sql]) => `SELECT * FROM (${sql})`).join(' UNION '),
    ...sources.flatMap(([, ...params]) => params),
  ];
}
