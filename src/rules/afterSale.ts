// What a sale does to the stock on show, so that nothing need be read again.
import type { Cart } from '../types/drafts';
import type { ListedProduct, Product } from '../types/products';
import type { Quantity } from '../types/records';
import type { StockSummary } from '../types/reports';
import { takenBy } from './cart';
import { sumOf } from './collections';
import { hasRealStock, isLow, stockValue } from './stock';

/** `products` are the cart's, as they were before the sale. */
export function afterSale(cart: Cart, products: Product[], defaultLowStock: Quantity) {
  const taken = takenBy(cart);
  const moved = products.filter(({ tracked }) => tracked);
  const sold = <Own extends Product>(product: Own): Own =>
    product.tracked && taken.has(product.id)
      ? { ...product, quantity: product.quantity - (taken.get(product.id) ?? 0) }
      : product;
  const changeIn = (measure: (product: Product) => number, among = moved) =>
    sumOf(among, (product) => measure(sold(product)) - measure(product));
  const lowness = (product: Product) => Number(isLow(product, defaultLowStock));

  return {
    row(row: ListedProduct): ListedProduct {
      const { group } = row;
      const members = group ? moved.filter((item) => item.family?.id === group.id && hasRealStock(item)) : [];
      if (!group || members.length === 0) return sold(row);
      const quantity = (group.quantity ?? 0) + changeIn((member) => member.quantity, members);
      return { ...sold(row), group: { ...group, quantity, low: group.low + changeIn(lowness, members) } };
    },
    summary: (summary: StockSummary): StockSummary => ({
      ...summary,
      low: summary.low + changeIn(lowness),
      value: summary.value + changeIn(stockValue),
    }),
  };
}
