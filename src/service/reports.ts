// Reports read the totals that each write keeps up to date, never the sales themselves.
import { sumOf } from '../rules/collections';
import { addDays, comparisonRange, lengthOf, oneDay, spanOf } from '../rules/days';
import { figuresOf, kindsBehind, sumFigures, withResults } from '../rules/figures';
import type { Bar, Report } from '../rules/report';
import type { Day, DayRange, Money, PartyType, ShopRecord } from '../types/records';
import type { Figure, Grain, PerformanceSort, SlowMover } from '../types/reports';
import type { Slice, Tables } from '../types/storage';
import { PAGE_SIZE, pageAt, withPartyNames, type Context } from './context';

const TOP: Slice = { offset: 0, limit: 10 };
const MOST_DAILY_BARS = 92;

function grainOf(range: DayRange): Grain {
  const days = lengthOf(range);
  return days === 1 ? 'hour' : days <= MOST_DAILY_BARS ? 'day' : 'month';
}

function barLabels(range: DayRange, grain: Grain): string[] {
  if (grain === 'hour') return Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
  const labels: string[] = [];
  for (
    let day = range.from;
    day <= range.to;
    day = addDays(grain === 'day' ? day : spanOf(day, 'month').to, 1)
  ) {
    labels.push(grain === 'day' ? day : day.slice(0, 7));
  }
  return labels;
}

export const resultsIn = async (tables: Tables, range: DayRange) =>
  withResults(sumFigures(await tables.buckets(range, 'month')));

/** Today is unfinished, so it is compared with the earlier day up to the same hour. */
async function resultsBefore({ tables, stamp }: Context, range: DayRange): Promise<Report['before']> {
  const earlier = comparisonRange(range, stamp.day);
  if (range.from !== stamp.day || range.to !== stamp.day) {
    return { ...(await resultsIn(tables, earlier)), range: earlier, soFar: false };
  }
  const hours = await tables.buckets(earlier, 'hour');
  const soFar = hours.filter((bucket) => Number(bucket.label) <= stamp.hour);
  return { ...withResults(sumFigures(soFar)), range: earlier, soFar: true };
}

async function unsold(tables: Tables, range: DayRange, slice: Slice): Promise<SlowMover[]> {
  const products = await tables.unsoldProducts(range, slice);
  if (products.length === 0) return [];
  const lastSold = await tables.lastSoldDays(products.map((product) => product.id));
  const days = new Map(lastSold.map(({ productId, day }) => [productId, day]));
  return products.map((product) => ({ ...product, lastSold: days.get(product.id) ?? null }));
}

/** The largest parties, then all the others as one row, then trade without a party: together, `whole`. */
async function volumes(tables: Tables, range: DayRange, type: PartyType, whole: Money) {
  const { rows, named } = await tables.volumes(range, type, TOP);
  const others = named - sumOf(rows, (row) => row.amount);
  return { rows, others, unnamed: whole - named };
}

export async function report(context: Context, range: DayRange): Promise<Report> {
  const { tables } = context;
  const grain = grainOf(range);
  const buckets = await tables.buckets(range, grain);
  const figures = withResults(sumFigures(buckets));
  const byLabel = new Map(buckets.map((bucket) => [bucket.label, bucket]));
  const bars = barLabels(range, grain).map((label): Bar => {
    const { sales = 0, saleCount = 0 } = byLabel.get(label) ?? {};
    return { label, sales, saleCount };
  });
  return {
    range,
    figures,
    before: await resultsBefore(context, range),
    grain,
    bars,
    ...(await tables.highlights(range, TOP.limit)),
    slowMovers: await unsold(tables, range, TOP),
    customers: await volumes(tables, range, 'customer', figures.sales),
    suppliers: await volumes(tables, range, 'supplier', figures.purchases - figures.sentBack),
  };
}

export const productPerformance = ({ tables }: Context, range: DayRange, sort: PerformanceSort, offset = 0) =>
  pageAt(offset, (slice) => tables.productFigures(range, sort, slice));

export const slowMovers = ({ tables }: Context, range: DayRange, offset = 0) =>
  pageAt(offset, (slice) => unsold(tables, range, slice));

export const partyVolumes = ({ tables }: Context, range: DayRange, type: PartyType, offset = 0) =>
  pageAt(offset, async (slice) => (await tables.volumes(range, type, slice)).rows);

/** The standing records that add to a figure, newest first. Days on which it is zero are not read. */
export async function recordsBehind(
  { tables }: Context,
  figure: Figure,
  range: DayRange,
  cursor?: Pick<ShopRecord, 'day' | 'seq'>,
) {
  const dayUpTo = (to: Day) => tables.lastDayWith(figure, { from: range.from, to });
  const found: ShopRecord[] = [];
  let place = cursor;
  let day = await dayUpTo(cursor?.day ?? range.to);
  while (day && found.length < PAGE_SIZE / 2) {
    const query = { kinds: kindsBehind(figure), range: oneDay(day), before: place, limit: PAGE_SIZE };
    const records = await tables.findRecords(query);
    found.push(...records.filter((record) => figuresOf(record)[figure]));
    place = records.at(-1) ?? place;
    if (records.length < PAGE_SIZE) day = await dayUpTo(addDays(day, -1));
  }
  const next = place && day ? { day: place.day, seq: place.seq } : null;
  return { items: await withPartyNames(tables, found), next };
}
