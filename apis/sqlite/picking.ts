import { LIMITS } from '@/src/rules/limits';
import { WORD_BREAKS } from '@/src/rules/picking';
import type { SqlDriver } from '@/src/types/platform';
import type { MatchQuery } from '@/src/types/queries';
import type { PickingTables } from '@/src/types/storage';
import { LIST, allOf, keyOf, list, selectIds, type Clause } from './sql';

const BREAK = `[${WORD_BREAKS}]`;
const plainInGlob = (text: string) => text.replace(/[*?[]/g, '[$&]');

/** Holds if, for every word, one of its forms passes the test. */
const everyWord = (words: string[][], test: string, value: (form: string) => string) =>
  allOf(...words.map((forms): Clause => [`(${forms.map(() => test).join(' OR ')})`, ...forms.map(value)]));

function matchProducts(db: SqlDriver, query: MatchQuery) {
  const { words, phrase, opening, language, offset, limit } = query;
  const bounded = (end: string) =>
    everyWord(words, `' ' || search || ' ' GLOB ?`, (form) => `*${BREAK}${plainInGlob(form)}${end}*`);
  const [holds, starts, whole] = [everyWord(words, 'instr(search, ?)', String), bounded(''), bounded(BREAK)];
  return db.all<{ id: string; matches: number }>(
    `WITH ranked AS (
      SELECT key, familyId, sort_${language} AS sort, 2 * CASE
        WHEN instr(' ' || search, ?) THEN 0
        WHEN NOT (${starts.sql}) THEN 4
        WHEN NOT (${whole.sql}) THEN 3
        WHEN (SELECT instr(sort_en || char(9), ?) FROM products AS own WHERE key = products.key) = 1 THEN 1
        ELSE 2
      END + (key NOT IN (SELECT key FROM products WHERE id IN ${LIST})) AS rank
      FROM products WHERE archived = 0 AND tracked >= ? AND ${holds.sql}
    ), page AS (
      SELECT min(key) AS first, min(rank) AS best, min(sort) AS sort, count(*) AS matches FROM ranked
      GROUP BY ${query.byFamily ? 'coalesce(familyId, key)' : 'sort, key'} ORDER BY best, sort, first LIMIT ? OFFSET ?
    )
    SELECT id, matches FROM page CROSS JOIN products ON key = first ORDER BY best, sort, first`,
    [
      opening && ` ${opening}`,
      ...starts.params,
      ...whole.params,
      `${phrase}\t`,
      list(query.favourites),
      Number(query.trackedOnly ?? false),
      ...holds.params,
      limit,
      offset,
    ],
  );
}

export const pickingTables = (db: SqlDriver): PickingTables => ({
  matchProducts: (query) => matchProducts(db, query),
  pinnedProducts: (language) =>
    selectIds(
      db,
      `SELECT id FROM products INDEXED BY products_pinned WHERE pinned AND NOT archived ORDER BY sort_${language}, key`,
    ),
  pricesPaid: (partyId, sales) =>
    db.all(
      `SELECT id AS productId, packSize, unitPrice FROM (
        SELECT product, packSize, unitPrice, max(record * ${LIMITS.lines} + position) FROM lines WHERE record IN (
          SELECT seq FROM records INDEXED BY records_customer
          WHERE kind = 'sale' AND party IS NOT NULL AND party = ${keyOf('parties')} AND voidedAt IS NULL
          ORDER BY seq DESC LIMIT ?
        ) GROUP BY product, packSize
      ) CROSS JOIN products ON key = product`,
      [partyId, sales],
    ),
});
