// What a purchase starts from, so that the owner types only what is out of the ordinary.
import { amountsOf, type GoodsForm, type LooseGoods } from '@/src/rules/goodsForm';
import type { Party } from '@/src/types/parties';
import type { Product } from '@/src/types/products';

/** A supplier who gives a usual term is bought from on account. */
export const onUsualTerms = (form: GoodsForm, supplier: Party | null | undefined): GoodsForm =>
  supplier && supplier.termDays !== null ? { ...form, plan: 'onAccount' } : form;

/** Sizes that sell at one price are invoiced alike, so a size takes the cost and new price of the one before it. */
export function likeOtherSizes(line: LooseGoods, { lines }: GoodsForm, family: Product[]): LooseGoods {
  const prices = new Map<string | null, number>(family.map(({ id, salePrice }) => [id, salePrice]));
  const price = prices.get(line.productId);
  const model = lines
    .filter((other) => other.typed && other.cost !== null && other.packSize === line.packSize)
    .filter((other) => other.productId !== line.productId && prices.get(other.productId) === price)
    .at(-1);
  if (!model || price === undefined) return line;
  return { ...line, cost: amountsOf(model).unitPrice, newSalePrice: model.newSalePrice, typed: true };
}
