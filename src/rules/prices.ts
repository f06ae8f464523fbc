import type { Product } from '../types/products';
import type { Money } from '../types/records';
import { HUNDRED_PERCENT, share, worth } from './money';

type Priced = Pick<Product, 'salePrice' | 'wholesalePrice' | 'pack'>;

/** What a customer pays for one unit, or for one pack, unless a price is typed. */
export function listPriceOf(product: Priced, { inPacks = false, wholesale = false } = {}): Money {
  const { salePrice, pack } = product;
  const trade = wholesale ? product.wholesalePrice : null;
  if (!inPacks || !pack) return trade ?? salePrice;
  const price = pack.price ?? worth(pack.size, salePrice);
  return trade === null ? price : Math.min(price, worth(pack.size, trade));
}

/** The percentage is in hundredths. What comes off is rounded as a sale's discount is. */
export const lessPercent = (price: Money, percent: number): Money =>
  price - share(price, percent, HUNDRED_PERCENT);
