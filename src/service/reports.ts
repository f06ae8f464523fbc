// Reports read the totals that each write keeps up to date, never the sales themselves.
import { idsOf, sumOf } from '../rules/collections';
import { addDays, comparisonRange, lengthOf, spanOf, twoDigits } from '../rules/days';
import { sumFigures, withResults } from '../rules/figures';
import type { Bar, Report, Summary } from '../rules/report';
import type { Slice } from '../types/queries';
import type { DayRange, Money, PartyType } from '../types/records';
import type {
  Figures,
  Grain,
  GroupFigures,
  Grouping,
  PerformanceSort,
  ProductFigures,
  ProductGroup,
  SlowMover,
  Volume,
} from '../types/reports';
import type { Tables } from '../types/storage';
import { productsOn, type Context } from './context';
import { PAGE_SIZE, pageAt } from './paging';

const TOP: Slice = { offset: 0, limit: 10 };
const MOST_DAILY_BARS = 92;

function grainOf(range: DayRange): Grain {
  const days = lengthOf(range);
  return days === 1 ? 'hour' : days <= MOST_DAILY_BARS ? 'day' : 'month';
}

function barLabels(range: DayRange, grain: Grain): string[] {
  if (grain === 'hour') return Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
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
  const lastSold = await tables.lastSoldDays(idsOf(products));
  const days = new Map(lastSold.map(({ productId, day }) => [productId, day]));
  return products.map((product) => ({ ...product, lastSold: days.get(product.id) ?? null }));
}

const WHOLE_VOLUME: Record<PartyType, (figures: Figures) => Money> = {
  customer: ({ sales }) => sales,
  supplier: ({ purchases, sentBack }) => purchases - sentBack,
};

/** The largest parties, then all the others as one row, then trade without a party. */
async function volumes(tables: Tables, { range, figures }: Summary, type: PartyType) {
  const { rows, named } = await tables.volumes(range, type, TOP);
  const others = named - sumOf(rows, (row) => row.amount);
  return { rows, others, unnamed: WHOLE_VOLUME[type](figures) - named };
}

export async function summary(context: Context, range: DayRange): Promise<Summary> {
  const { tables } = context;
  const grain = grainOf(range);
  const buckets = await tables.buckets(range, grain);
  const figures = withResults(sumFigures(buckets));
  const byLabel = new Map(buckets.map((bucket) => [bucket.label, bucket]));
  const bars = barLabels(range, grain).map((label): Bar => {
    const { sales = 0, saleCount = 0 } = byLabel.get(label) ?? {};
    return { label, sales, saleCount };
  });
  return { range, figures, before: await resultsBefore(context, range), grain, bars };
}

export const topProducts = ({ tables }: Context, range: DayRange) => tables.highlights(range, TOP.limit);

export const groupingsInUse = ({ tables }: Context) => tables.groupingsInUse();

/** The figures with the first ten of each list, as they are printed. */
export async function report(context: Context, range: DayRange): Promise<Report> {
  const { tables } = context;
  const sums = await summary(context, range);
  return {
    ...sums,
    ...(await topProducts(context, range)),
    slowMovers: await unsold(tables, range, TOP),
    customers: await volumes(tables, sums, 'customer'),
    suppliers: await volumes(tables, sums, 'supplier'),
  };
}

export const productPerformance = ({ tables }: Context, range: DayRange, sort: PerformanceSort, offset = 0) =>
  pageAt(offset, (slice) => tables.productFigures(range, sort, slice));

/** The families or the categories; or, given one of them, its products. */
export const groupPerformance = (
  { tables }: Context,
  range: DayRange,
  sort: PerformanceSort,
  of: Grouping | ProductGroup,
  offset = 0,
) =>
  pageAt<ProductFigures | GroupFigures>(offset, (slice) =>
    typeof of === 'string'
      ? tables.groupFigures(range, sort, slice, of)
      : tables.productFigures(range, sort, slice, of),
  );

export const slowMovers = ({ tables }: Context, range: DayRange, offset = 0) =>
  pageAt(offset, (slice) => unsold(tables, range, slice));

/** Trade without a party leads the first page, so that the rows add up. */
export async function partyVolumes({ tables }: Context, range: DayRange, type: PartyType, offset = 0) {
  const { rows, named } = await tables.volumes(range, type, { offset, limit: PAGE_SIZE });
  const page = await pageAt(offset, async () => rows);
  const amount = offset === 0 ? WHOLE_VOLUME[type](await resultsIn(tables, range)) - named : 0;
  const unnamed: Volume[] = amount === 0 ? [] : [{ partyId: null, name: '', amount, count: 0 }];
  return { ...page, items: [...unnamed, ...page.items] };
}

/** The products of which the range sold most without a cost: a page of them, which is as many as one form takes. */
export async function missingCosts({ tables }: Context, range: DayRange) {
  const sold = await tables.productFigures(range, 'uncosted', { offset: 0, limit: PAGE_SIZE });
  const rows = sold.filter((row) => row.uncosted > 0);
  const products = await productsOn(tables, rows);
  return rows.flatMap(({ productId, uncosted }) => {
    const product = products.get(productId ?? '');
    return product ? { product, uncosted } : [];
  });
}
