// Finding the first few products of a ranking without adding up every product.
import { sumOf } from '@/src/rules/collections';
import type { SqlDriver } from '@/src/types/platform';
import { keysOf, type Cover, type Period } from './periods';
import { LIST } from './sql';

/** Past this many, looking each one up costs more than adding up everything. */
const MOST_CONTENDERS = 2000;
/** How many of one day's leaders are tried for each place. */
const TRIES_PER_PLACE = 4;

/** A sum that enough products reach to fill the places, found among the leaders of a busy day. */
async function barFor(db: SqlDriver, { periods, busiestDay }: Cover, rank: string, places: number) {
  const [row] = await db.all<{ bar: number }>(
    `SELECT sum(${rank}) AS bar FROM product_totals WHERE period IN ${LIST} AND product IN (
      SELECT product FROM product_totals WHERE period = ? AND product > 0 ORDER BY ${rank} DESC LIMIT ?
    ) GROUP BY product ORDER BY bar DESC LIMIT 1 OFFSET ?`,
    [keysOf(periods), busiestDay, TRIES_PER_PLACE * places, places - 1],
  );
  return row?.bar ?? 0;
}

/**
 * The keys of a few products that include the first places by each rank, or null if they cannot be narrowed down.
 * A rank is SQL that adds up over periods.
 *
 * The bar is shared out among the periods. A product that falls short of its share in every period falls short of
 * the bar, so a pass that only compares can leave it out. Any sharing gives the right answer; short periods get
 * more than their length, because chance weighs more in them.
 */
export async function contenders(db: SqlDriver, cover: Cover, ranks: string[], places: number) {
  if (ranks.length === 0 || TRIES_PER_PLACE * places > MOST_CONTENDERS) return null;
  const bars: number[] = [];
  for (const rank of ranks) bars.push(await barFor(db, cover, rank, places));
  if (bars.some((bar) => bar <= 0)) return null;

  const weightOf = ({ days }: Period) => Math.sqrt(days);
  const whole = sumOf(cover.periods, weightOf);
  const reaches = ranks.map((rank) => `${rank} >= CAST(? AS INTEGER)`).join(' OR ');
  const passes = cover.periods.map(
    () => `SELECT product FROM product_totals WHERE period = ? AND (${reaches})`,
  );
  const rows = await db.all<{ product: number }>(
    `SELECT DISTINCT product FROM (${passes.join(' UNION ALL ')}) LIMIT ${MOST_CONTENDERS + 1}`,
    cover.periods.flatMap((period) => [
      period.key,
      ...bars.map((bar) => Math.floor((bar * weightOf(period)) / whole)),
    ]),
  );
  return rows.length > MOST_CONTENDERS ? null : rows.map(({ product }) => product);
}
