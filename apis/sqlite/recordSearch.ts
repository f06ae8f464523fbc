// Finding records by words. Each place in which a word can stand is followed through an index of its own.
import type { SqlDriver } from '@/src/types/platform';
import type { RecordSearch } from '@/src/types/queries';
import type { DayRange } from '@/src/types/records';
import { allOf, firstRow, fromJson, kindIn, list, movementsOf, type Clause } from './sql';

/** Up to this many products and parties, each one's history is followed. With more, the newest records fill a page. */
const FEW_MATCHES = 80;

/** A word may be in the record's own text, its party's or that of one of its products. */
const IN_ANY_TEXT = `instr(concat_ws(' ', records.search, products.search,
  (SELECT search FROM parties WHERE key = records.party)), ?)`;

const enteredIn = (db: SqlDriver, { from, to }: DayRange) =>
  firstRow<{ first: number; last: number }>(
    db,
    'SELECT coalesce(min(seq), 0) AS first, coalesce(max(seq), 0) AS last FROM records WHERE day BETWEEN ? AND ?',
    [from, to],
  );

/** Those who hold any of the words, grouped by which: `held` has a bit for each word. */
async function holdersOf(db: SqlDriver, table: 'products' | 'parties', words: string[]) {
  const bits = words.map((_, index) => `((instr(search, ?) > 0) << ${index})`).join(' + ');
  const groups = await db.all<{ held: number; keys: string }>(
    `SELECT ${bits} AS held, json_group_array(key) AS keys FROM ${table} WHERE held > 0 GROUP BY held`,
    words,
  );
  return groups.map(({ held, keys }) => ({ held, keys: fromJson<number[]>(keys) }));
}

/** Whose histories hold every match. Where a product and a party share the words, the fewer of the two will do. */
async function leadsFor(db: SqlDriver, words: string[]) {
  const all = 2 ** words.length - 1;
  const [products, parties] = [await holdersOf(db, 'products', words), await holdersOf(db, 'parties', words)];
  const leads = (own: typeof products, others: typeof products) =>
    own.flatMap(({ held, keys }) => {
      const completes = (other: (typeof others)[number]) =>
        other.held !== all && (other.held | held) === all && other.keys.length >= keys.length;
      return held === all || others.some(completes) ? keys : [];
    });
  return { products: leads(products, parties), parties: leads(parties, products) };
}

/** A query for the `seq` of at least the newest `limit` records that match. */
export async function matchingRecords(db: SqlDriver, search: RecordSearch): Promise<Clause> {
  const { kind, words, number, range, method, before = Number.MAX_SAFE_INTEGER, limit } = search;
  const { first, last } = range ? await enteredIn(db, range) : { first: 0, last: before };
  const { products, parties } = await leadsFor(db, words);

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
  const holdsAny: Clause = [`(${words.map(() => 'instr(search, ?)').join(' OR ')})`, ...words];
  const followed = [
    newest('records INDEXED BY records_text', 'seq', ['search IS NOT NULL'], holdsAny, holdsAll),
    forEach(
      parties,
      newest(
        `records INDEXED BY ${kind === 'sale' ? 'records_customer' : 'records_trade'}`,
        'seq',
        ['party IS NOT NULL AND party = wanted.value'],
        holdsAll,
      ),
    ),
    forEach(
      products,
      newest(
        `${movementsOf([kind])} CROSS JOIN records ON seq = movements.record`,
        'record',
        [`movements.product = wanted.value AND ${kindIn([kind], 'movements')}`],
        holdsAll,
      ),
    ),
  ];
  // The index by kind is in order of days, so by itself it would have every record looked into before the sorting.
  const inOrder: Clause[] =
    kind === 'sale' ? [] : [[`seq IN (SELECT seq FROM records WHERE ${kindIn([kind], 'records')})`]];
  const sources = [
    newest('records INDEXED BY records_number', 'seq', ['number IS NOT NULL AND number = ?', number]),
    ...(products.length + parties.length > FEW_MATCHES
      ? [newest('records NOT INDEXED', 'seq', ...inOrder, holdsAll)]
      : followed),
  ];
  return [
    sources.map(([sql]) => `SELECT * FROM (${sql})`).join(' UNION '),
    ...sources.flatMap(([, ...params]) => params),
  ];
}
