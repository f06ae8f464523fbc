import { useState } from 'react';
import { newId } from '@/apis/platform/crypto';
import { problemText } from '@/lib/i18n';
import { shortages } from '@/src/rules/cart';
import { distinct } from '@/src/rules/collections';
import { cashDue, pricedSale } from '@/src/rules/sale';
import { changeCart, finishSale, inTurn, openCart, useCartStore } from '@/src/store/cart';
import type { Cart } from '@/src/types/drafts';
import type { Product } from '@/src/types/records';
import { useRepository, useWrite } from './data';

/** Confirm: checks the open cart, warns once about stock, and saves it as a sale. */
export function useCheckout() {
  const repository = useRepository();
  const write = useWrite('saveSale', { hurry: true });
  const current = useCartStore((state) => state.open);
  const [tried, setTried] = useState<{ cart: Cart; cause?: unknown } | null>(null);
  const [short, setShort] = useState<Product[]>([]);

  async function sell(cart: Cart) {
    write.reset();
    setTried({ cart });
    const { total } = pricedSale(cart);
    if (!cart.stockWarned) {
      const products = await repository.getProducts(distinct(cart.lines.map((line) => line.productId)));
      const found = shortages(cart, products);
      if (found.length > 0) return setShort(found);
    }
    const saved = await write.run(cart);
    if (!saved) return;
    const change = cart.tendered === null ? null : cart.tendered - cashDue(total, cart.cardPart);
    finishSale({ id: cart.id, number: saved.value.number, total, change }, newId());
  }

  const confirm = () =>
    void inTurn(async () => {
      const cart = openCart();
      if (cart.lines.length > 0) await sell(cart).catch((cause: unknown) => setTried({ cart, cause }));
    });

  const failure = tried?.cause ? problemText(tried.cause) : write.error;
  return {
    confirm,
    pending: write.pending,
    /** Shown until the cart changes. */
    error: tried?.cart === current ? failure : null,
    short,
    keepCart: () => setShort([]),
    sellAnyway() {
      setShort([]);
      changeCart((cart) => ({ ...cart, stockWarned: true }));
      confirm();
    },
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
