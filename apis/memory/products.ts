import { groupBy, sumOf } from '@/src/rules/collections';
import { hasRealStock, isLow, stockValue } from '@/src/rules/stock';
import { caseKey, codeKey, codesOf, fold, productSearchKey, productSortKey } from '@/src/rules/text';
import type { Product } from '@/src/types/products';
import type { ProductTables } from '@/src/types/storage';
import { falling, holds, patch, pick, rising, slice, sorted, type MemoryShop } from './shop';

export const activeProducts = (shop: MemoryShop): Product[] =>
  [...shop.products.values()].filter((product) => !product.archived);

const membersOf = (shop: MemoryShop, familyId: string) =>
  activeProducts(shop).filter(({ family }) => family?.id === familyId);

const realStockOf = (members: Product[]) => sumOf(members.filter(hasRealStock), ({ quantity }) => quantity);

const oneOfEachFamily = (products: Product[]) =>
  [...groupBy(products, (product) => product.family?.id ?? product).values()].flatMap((kin) =>
    kin.slice(0, 1),
  );

export const productTables = (shop: MemoryShop): ProductTables => ({
  getProducts: async (ids) => pick(shop.products, ids),
  async findProducts(query) {
    const { archived, category, lowAt, onlyIds, exceptIds } = query;
    const exceptFamilies = pick(shop.products, (query.byFamily && exceptIds) || []).flatMap(
      ({ family }) => family?.id ?? [],
    );
    const matching = [...shop.products.values()].filter(
      (product) =>
        (archived === undefined || product.archived === archived) &&
        (category === undefined || caseKey(product.category ?? '') === caseKey(category)) &&
        (!query.trackedOnly || product.tracked) &&
        (query.familyId === undefined || product.family?.id === query.familyId) &&
        (lowAt === undefined || isLow(product, lowAt)) &&
        (!onlyIds || onlyIds.includes(product.id)) &&
        !exceptIds?.includes(product.id) &&
        !exceptFamilies.includes(product.family?.id ?? '') &&
        holds(productSearchKey(product), query.words),
    );
    const found = query.byFamily ? oneOfEachFamily(matching) : matching;
    const stockOf = ({ family, quantity }: Product) =>
      query.byFamily && family ? realStockOf(membersOf(shop, family.id)) : quantity;
    const byName = rising<Product>((product) => productSortKey(product, query.language));
    const orders = {
      name: [byName],
      quantity: [falling<Product>((p) => Number(p.tracked)), rising(stockOf), byName],
      entry: [],
    };
    return slice(sorted(found, ...orders[query.sort]), query);
  },
  productsByCode: async (code) =>
    [...shop.products.values()].filter((product) => codesOf(product).map(codeKey).includes(codeKey(code))),
  productsNamed: async (name) =>
    activeProducts(shop).filter((product) => fold((product.family ?? product).name) === fold(name)),
  familySummaries: async (familyIds, defaultLowStock) =>
    familyIds.flatMap((id) => {
      const members = membersOf(shop, id);
      if (members.length === 0) return [];
      const prices = members.map(({ salePrice }) => salePrice);
      return {
        id,
        members: members.length,
        quantity: members.some(hasRealStock) ? realStockOf(members) : null,
        lowestPrice: Math.min(...prices),
        highestPrice: Math.max(...prices),
        low: members.filter((member) => isLow(member, defaultLowStock)).length,
      };
    }),
  putProducts: async (products) => products.forEach((product) => shop.products.set(product.id, product)),
  putStock: async (stock) =>
    stock.forEach(({ id, quantity, costPrice, counted }) =>
      patch(shop.products, id, () => ({ quantity, costPrice, counted })),
    ),
  deleteProduct: async (id) => void shop.products.delete(id),
  async stockSummary(defaultLowStock) {
    const active = activeProducts(shop);
    return {
      count: active.length,
      low: active.filter((product) => isLow(product, defaultLowStock)).length,
      archived: shop.products.size - active.length,
      value: sumOf(active, (product) => (product.tracked ? stockValue(product) : 0)),
    };
  },
  categories: async () =>
    [
      ...groupBy(
        activeProducts(shop).flatMap((product) => product.category ?? []),
        caseKey,
      ).values(),
    ].map((names) => ({
      name: [...groupBy(names.sort(), String).values()].sort((a, b) => b.length - a.length)[0]?.[0] ?? '',
      count: names.length,
    })),
});
