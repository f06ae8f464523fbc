import { SKIP, useRead } from '@/src/hooks/data';
import { useCarts } from '@/src/store/cart';
import type { LooseLine } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';

type Goods = Pick<LooseLine, 'productId' | 'packSize'>;

const keyOf = ({ productId, packSize }: Goods) => `${productId} ${packSize}`;

/** What the open cart's customer last paid for a line's goods, if they have bought them. */
export function useLastPaid(): (line: Goods) => Money | undefined {
  const partyId = useCarts(({ open }) => (open.corrects ? null : open.partyId));
  const { data } = useRead('pricesPaid', partyId ?? SKIP);
  const prices = new Map(data?.map((paid) => [keyOf(paid), paid.unitPrice]));
  return (line) => prices.get(keyOf(line));
}
