// In an exchange, the same product or another of its family goes out at the price that was paid.
import type { Cart, CartLine, GoodsBack } from '../types/drafts';
import type { Money, Quantity } from '../types/records';
import { sumOf } from './collections';
import { ONE, priceOfLine, share } from './money';

/** A line that comes to exactly this total. If no one price does, some of its units cost a minor unit more. */
function comingTo(total: Money, line: CartLine): CartLine[] {
  const step = line.packSize ?? ONE;
  const nearest = { ...line, unitPrice: share(total, step, line.qty) };
  const under = priceOfLine(nearest) > total ? { ...line, unitPrice: nearest.unitPrice - 1 } : nearest;
  const dearer = Math.min(line.qty, (total - priceOfLine(under)) * step);
  return [
    { ...under, qty: line.qty - dearer },
    { ...under, qty: dearer, unitPrice: under.unitPrice + 1 },
  ];
}

/** The cart's lines at what they are charged. A line may come in several parts, which share its key. */
export function chargedLines({ lines, exchange, back = [] }: Cart): CartLine[] {
  if (!exchange) return lines;
  const left = new Map(back.map((goods) => [goods, goods.qty]));
  const leftOf = (goods: GoodsBack) => left.get(goods) ?? 0;

  /** Uses up goods that came back, and gives what had been paid for them. */
  function paidFor(qty: Quantity, kin: GoodsBack[]): Money {
    let wanted = qty;
    return sumOf(kin, (goods) => {
      const before = leftOf(goods);
      const used = Math.min(wanted, before);
      wanted -= used;
      left.set(goods, before - used);
      return share(goods.refund, before, goods.qty) - share(goods.refund, before - used, goods.qty);
    });
  }

  return lines.flatMap((line) => {
    const isSame = (goods: GoodsBack) => goods.productId === line.productId;
    const isSibling = (goods: GoodsBack) =>
      !isSame(goods) && line.familyId !== null && goods.familyId === line.familyId;
    const kin = [...back.filter(isSame), ...back.filter(isSibling)];
    const room = Math.min(line.qty, sumOf(kin, leftOf));
    const qty = room - (room % (line.packSize ?? 1));
    const paid = paidFor(qty, kin);
    if (qty === 0 || line.typed || line.amount !== null) return line;
    const parts = [...comingTo(paid, { ...line, qty }), { ...line, qty: line.qty - qty }];
    return parts.filter((part) => part.qty > 0);
  });
}
