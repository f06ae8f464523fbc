import { fromKeys, groupBy, sumOf } from '@/src/rules/collections';
import { endOfDay, inRange, twoDigits } from '@/src/rules/days';
import { lineCost, uncostedNet } from '@/src/rules/figureParts';
import { costedPart, figuresOf, sumFigures } from '@/src/rules/figures';
import { standing } from '@/src/rules/records';
import { hasRealStock, isLow, stockValue } from '@/src/rules/stock';
import { PRODUCT_SUMS } from '@/src/rules/tally';
import { caseKey } from '@/src/rules/text';
import type { Product } from '@/src/types/products';
import type { DayRange, Line, ShopRecord } from '@/src/types/records';
import { GROUPINGS, type GroupFigures, type Grouping, type ProductFigures } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { activeProducts } from './products';
import { falling, rising, slice, sorted, type MemoryShop } from './shop';

const LABEL = {
  hour: (record: ShopRecord) => twoDigits(record.hour),
  day: (record: ShopRecord) => record.day,
  month: (record: ShopRecord) => record.day.slice(0, 7),
};

const RANK_BY = {
  qty: (row: ProductFigures) => row.qty,
  revenue: (row: ProductFigures) => row.revenue,
  sales: (row: ProductFigures) => row.sales,
  uncosted: (row: ProductFigures) => row.uncosted,
  profit: (row: ProductFigures) => costedPart(row)?.profit ?? -Infinity,
  margin(row: ProductFigures) {
    const { revenue = 0, profit = 0 } = costedPart(row) ?? {};
    return revenue > 0 ? profit / revenue : -Infinity;
  },
};

const GROUP_OF: Record<Grouping, (product?: Product) => { id: string; name: string } | null> = {
  family: (product) => product?.family ?? null,
  category: (product) =>
    product?.category ? { id: caseKey(product.category), name: product.category } : null,
};

export function totalTables(shop: MemoryShop): TotalTables {
  const within = (range: DayRange) =>
    [...shop.records.values()].filter((record) => inRange(record.day, range));

  function productRows(range: DayRange): ProductFigures[] {
    const linesOf = (kind: 'sale' | 'return') =>
      groupBy(
        standing(within(range), kind).flatMap(({ id, lines }) => lines.map((line) => ({ ...line, id }))),
        (line) => line.productId,
      );
    const [sales, returns] = [linesOf('sale'), linesOf('return')];
    return [null, ...shop.products.values()].map((product) => {
      const productId = product?.id ?? null;
      const [sold = [], returned = []] = [sales.get(productId), returns.get(productId)];
      const kept = (value: (line: Line) => number) => sumOf(sold, value) - sumOf(returned, value);
      return {
        productId,
        name: product?.name ?? '',
        unit: product?.unit ?? 'piece',
        qty: kept((line) => line.qty),
        revenue: kept((line) => line.net),
        cost: kept(lineCost),
        uncosted: kept(uncostedNet),
        sales: new Set(sold.map((line) => line.id)).size,
      };
    });
  }

  const soldRows = (range: DayRange) =>
    productRows(range).filter((row) => PRODUCT_SUMS.some((field) => row[field] !== 0));
  const groupOf = (by: Grouping, row: ProductFigures) => GROUP_OF[by](shop.products.get(row.productId ?? ''));
  const productRowsById = (range: DayRange) => new Map(productRows(range).map((row) => [row.productId, row]));

  return {
    // Nothing is kept: the answers below are added up from the records each time.
    addTally: async () => undefined,
    clearTotals: async () => undefined,
    buckets: async (range, grain) =>
      sorted(
        [...groupBy(within(range), LABEL[grain])].map(([label, records]) => ({
          label,
          ...sumFigures(records.map(figuresOf)),
        })),
        rising((bucket) => bucket.label),
      ),
    lastDayWith: async (figure, range) =>
      within(range)
        .flatMap((record) => (figuresOf(record)[figure] ? record.day : []))
        .sort()
        .at(-1) ?? null,
    async productFigures(range, sort, part, group) {
      const rows = soldRows(range).filter(
        (row) => !group || (groupOf(group.by, row)?.id ?? null) === group.id,
      );
      return slice(sorted(rows, falling(RANK_BY[sort])), part);
    },
    async groupFigures(range, sort, part, by) {
      const groups = groupBy(
        soldRows(range),
        (row) => groupOf(by, row)?.id ?? (by === 'family' ? row : null),
      );
      const rows = [...groups].map(([key, members]): GroupFigures => {
        if (key !== null && typeof key !== 'string') return { ...key, groupId: null };
        const [name = ''] = members.flatMap((row) => groupOf(by, row)?.name ?? []).sort();
        const [unit = 'piece'] = members.map((row) => row.unit).sort();
        const sums = fromKeys(PRODUCT_SUMS, (field) => sumOf(members, (row) => row[field]));
        return { ...sums, groupId: key, productId: null, name, unit };
      });
      return slice(sorted<GroupFigures>(rows, falling(RANK_BY[sort])), part);
    },
    groupingsInUse: async () =>
      GROUPINGS.filter((by) =>
        (by === 'family' ? [...shop.products.values()] : activeProducts(shop)).some(GROUP_OF[by]),
      ),
    openAmounts: async (range) => productRowsById(range).get(null)?.revenue ?? 0,
    async highlights(range, limit) {
      const top = (rank: (row: ProductFigures) => number) =>
        sorted(productRows(range), falling(rank))
          .filter((row) => row.productId !== null && rank(row) > 0)
          .slice(0, limit);
      return { topByQuantity: top(RANK_BY.qty), topByRevenue: top(RANK_BY.revenue) };
    },
    async unsoldProducts(range, part) {
      const rows = productRowsById(range);
      const unsold = activeProducts(shop).filter(
        (product) =>
          product.tracked &&
          product.quantity > 0 &&
          product.createdAt < endOfDay(range.to) &&
          rows.get(product.id)?.sales === 0,
      );
      return slice(sorted(unsold, falling(stockValue)), part);
    },
    async scarceProducts(range, times, defaultLowStock) {
      const rows = productRowsById(range);
      return activeProducts(shop)
        .filter((product) => hasRealStock(product) && product.warnLow)
        .map((product) => ({ product, sold: rows.get(product.id)?.qty ?? 0 }))
        .filter(({ product, sold }) => isLow(product, defaultLowStock) || product.quantity <= sold * times);
    },
    async volumes(range, type, part) {
      const trade = standing(within(range), type === 'customer' ? 'sale' : 'purchase');
      const sentBack = type === 'customer' ? [] : standing(within(range), 'sendBack');
      const all = [...shop.parties.values()].flatMap(({ id, name }) => {
        const own = (records: ShopRecord[]) => records.filter((record) => record.partyId === id);
        const totalOf = (records: ShopRecord[]) => sumOf(own(records), (record) => record.total);
        const [amount, count] = [totalOf(trade) - totalOf(sentBack), own(trade).length];
        return amount !== 0 || count > 0 ? [{ partyId: id, name, amount, count }] : [];
      });
      const rows = slice(
        sorted(
          all,
          falling((row) => row.amount),
        ),
        part,
      );
      return { rows, named: rows.length > 0 ? sumOf(all, (row) => row.amount) : 0 };
    },
  };
}
