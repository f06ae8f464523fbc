import { useEffect } from 'react';
import { useFocused } from '@/lib/useFocused';
import { atPresentPrices } from '@/src/rules/cart';
import { byId, distinct } from '@/src/rules/collections';
import { productIdsOf } from '@/src/rules/records';
import type { Repository } from '@/src/service/repository';
import { inTurn, useCarts } from '@/src/store/cart';
import type { Cart } from '@/src/types/drafts';
import { useRepository } from './data';

async function reprice(repository: Repository) {
  const { open, parked } = useCarts.getState();
  const partyIds = distinct([open, ...parked].map((cart) => cart.partyId));
  const productIds = distinct([open, ...parked].flatMap(productIdsOf));
  if (partyIds.length + productIds.length === 0 && !open.wholesale) return;
  const products = byId(await repository.getProducts(productIds));
  const customers = byId(await repository.getParties(partyIds));
  const present = (cart: Cart) => atPresentPrices(cart, products, customers.get(cart.partyId ?? ''));
  useCarts.setState((carts) => {
    const waiting = carts.parked.map(present);
    const same = waiting.every((cart, at) => cart === carts.parked[at]);
    return { open: present(carts.open), parked: same ? carts.parked : waiting };
  });
}

/** Brings the carts to the present list prices: on coming to the till, and when the customer changes. */
export function usePresentPrices(): void {
  const repository = useRepository();
  const focused = useFocused();
  useEffect(() => {
    if (!focused) return;
    // If the prices cannot be read, those on show stay, and they are the ones that are saved.
    const run = () => void inTurn(() => reprice(repository)).catch(() => undefined);
    run();
    return useCarts.subscribe(({ open }, before) => {
      if (open.id === before.open.id && open.partyId !== before.open.partyId) run();
    });
  }, [focused, repository]);
}
