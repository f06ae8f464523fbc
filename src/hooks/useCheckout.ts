import { useRef, useState } from 'react';
import { newId } from '@/apis/platform/crypto';
import { buzz } from '@/apis/platform/haptics';
import { i18n, problemText } from '@/lib/i18n';
import { afterSale } from '@/src/rules/afterSale';
import { cartSums, followsSale, saleOf, shortages } from '@/src/rules/cart';
import { productIdsOf } from '@/src/rules/records';
import { ensure } from '@/src/rules/refusal';
import { pricedSale } from '@/src/rules/sale';
import { finishSale, inTurn, openCart, useCarts } from '@/src/store/cart';
import { toast } from '@/src/store/toast';
import type { Cart } from '@/src/types/drafts';
import type { Product } from '@/src/types/products';
import { useRepository, useWrite } from './data';
import { useSettings } from './useSettings';

/** What the owner has said on the way to saving. It lasts for one Confirm. */
interface Answers {
  sellShort?: boolean;
  keepCounts?: boolean;
}

interface Try {
  cart: Cart;
  cause?: unknown;
  short?: Product[];
}

/** Confirm: locks the open cart, checks it, warns about stock, and saves it as a sale. */
export function useCheckout() {
  const repository = useRepository();
  const { defaultLowStock } = useSettings();
  const [lastTry, setLastTry] = useState<Try | null>(null);
  const tried = useCarts(({ open }) => (open === lastTry?.cart ? lastTry : null));
  const effect = useRef<ReturnType<typeof afterSale>>(null);
  const write = useWrite('saveSale', {
    hurry: true,
    patch(cached, { partyId }) {
      cached.answer('categories', (unchanged) => unchanged);
      if (partyId !== null) cached.reread('getParties');
      if (!effect.current) return cached.reread('pickProducts', 'stockSummary');
      cached.rows('pickProducts', ({ text }) => !text, effect.current.row);
      cached.answer('stockSummary', effect.current.summary);
    },
  });

  // By itself, so that the buttons are not drawn again each time that the write starts or ends.
  const { run: save } = write;

  async function sell(shown: Cart, { sellShort, keepCounts }: Answers) {
    const cart = openCart();
    // A scan that was still being looked up has joined it.
    ensure(cart.id === shown.id && cartSums(cart).due === cartSums(shown).due, 'cartChanged');
    const sale = { ...saleOf(cart), keepCounts };
    pricedSale(sale);
    const products = await repository.getProducts(productIdsOf(cart));
    const short = sellShort ? [] : shortages(cart, products);
    if (short.length > 0) return void setLastTry({ cart, short });
    effect.current = followsSale(cart) || keepCounts ? null : afterSale(cart, products, defaultLowStock);
    const saved = await save(sale);
    if (saved) finishSale({ cart, number: saved.value.number }, newId());
    else setLastTry({ cart });
    return saved?.value;
  }

  function refused(cause: unknown) {
    buzz();
    setLastTry({ cart: openCart(), cause });
  }

  function confirm(answers: Answers) {
    const { open, saving } = useCarts.getState();
    if (saving || open.lines.length === 0) return;
    useCarts.setState({ saving: true });
    setLastTry(null);
    void inTurn(async () => {
      const sale = await sell(open, answers).catch(refused);
      if (!sale) return useCarts.setState({ saving: false });
      // What was tapped or scanned meanwhile starts the next sale, and takes the receipt's place.
      void inTurn(async () => {
        if (!useCarts.getState().finished) toast(i18n.t('sell.savedAndNext', { number: sale.number }));
      });
    });
  }

  const asking = write.problem === 'countedSince';
  return {
    confirm: () => confirm({}),
    sellAnyway: () => confirm({ sellShort: true }),
    answerCounts: (keepCounts: boolean) => confirm({ sellShort: true, keepCounts }),
    keepCart: () => setLastTry(null),
    write,
    /** These two show until the cart changes. */
    short: tried?.short ?? null,
    error: tried?.cause ? problemText(tried.cause) : tried && !tried.short && !asking ? write.error : null,
  };
}
