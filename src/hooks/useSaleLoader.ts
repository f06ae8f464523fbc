import { newId } from '@/apis/platform/crypto';
import { i18n, problemText } from '@/lib/i18n';
import { cartSums, emptyCart } from '@/src/rules/cart';
import { byId, distinct } from '@/src/rules/collections';
import { correctedDates } from '@/src/rules/correction';
import { dayOf } from '@/src/rules/days';
import { isKind, productIdsOf } from '@/src/rules/records';
import { ensure } from '@/src/rules/refusal';
import {
  correctionCart,
  exchangeCart,
  repeatCart,
  type RepeatPrices,
  type SavedSale,
} from '@/src/rules/saleCarts';
import type { Repository } from '@/src/service/repository';
import { inTurn, switchCart, useCarts } from '@/src/store/cart';
import { resetTill, showSheet, useTill } from '@/src/store/till';
import { toast } from '@/src/store/toast';
import type { Cart, ReturnDraft } from '@/src/types/drafts';
import { useRepository } from './data';
import { useNav } from './navigation';
import { useOneAtATime } from './useOneAtATime';

async function savedSale(repository: Repository, id: string): Promise<SavedSale> {
  const { record: sale, parent, children } = await repository.getRecord(id);
  ensure(isKind(sale, 'sale'), 'notFound');
  const products = await repository.getProducts(productIdsOf(sale));
  const [customer] = await repository.getParties(distinct([sale.partyId]));
  return { sale, parent, children, products: byId(products), wholesale: customer?.wholesale ?? false };
}

const chargeAlike = (one: Cart, other: Cart) =>
  cartSums(one).total === cartSums(other).total &&
  one.lines.every((line, at) => line.unitPrice === other.lines[at]?.unitPrice);

/** Starts a cart from elsewhere in the app, and goes to the Sell tab. A cart that was open is parked. */
export function useSaleLoader() {
  const repository = useRepository();
  const navigation = useNav();
  const [, alone] = useOneAtATime();

  function load(prepare: () => Promise<void>) {
    const loading = async () => {
      resetTill();
      await prepare();
      navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true });
    };
    alone(() => inTurn(loading)).catch((cause: unknown) => toast(problemText(cause, 'kit.loadFailed')));
  }

  return {
    /** A new sale to this customer, on credit if they owe. */
    startFor: (partyId: string) =>
      load(async () => {
        const [customer] = await repository.getParties([partyId]);
        ensure(customer, 'partyGone');
        const method = customer.balance > 0 ? 'credit' : 'cash';
        switchCart({ ...emptyCart(newId()), partyId, method, wholesale: customer.wholesale });
      }),
    correct: (saleId: string) =>
      load(async () => {
        const saved = await savedSale(repository, saleId);
        const fresh = { ...correctionCart(saved, newId()), ...correctedDates(saved.sale, dayOf(new Date())) };
        const { open, parked } = useCarts.getState();
        const cart = [open, ...parked].find(({ corrects }) => corrects === saleId) ?? fresh;
        switchCart(cart);
        useTill.setState({ unfolded: cart.id });
      }),
    /** Without `prices`, the till asks which, if any has changed. */
    repeat: (saleId: string, prices?: RepeatPrices) =>
      load(async () => {
        const saved = await savedSale(repository, saleId);
        const carts = {
          last: repeatCart(saved, 'last', newId()),
          today: repeatCart(saved, 'today', newId()),
        };
        const gone = [...saved.products.values()].filter(({ archived }) => archived);
        ensure(carts.today.lines.length > 0, 'productGone', gone[0]?.name);
        if (gone.length > 0)
          toast(i18n.t('sell.leftOut', { names: gone.map(({ name }) => name).join(', ') }));
        if (prices || chargeAlike(carts.last, carts.today)) switchCart(carts[prices ?? 'today']);
        else showSheet({ is: 'prices', carts });
      }),
    /** These lines of the sale come back. Goods that have sizes open their grid. */
    exchange: ({ saleId, lines, method }: Omit<ReturnDraft, 'id'>) =>
      load(async () => {
        const saved = await savedSale(repository, saleId);
        const cart = { ...exchangeCart(saved, lines, newId), method };
        switchCart(cart);
        const [family] = (cart.back ?? []).flatMap(
          ({ productId }) => saved.products.get(productId ?? '')?.family ?? [],
        );
        if (family) showSheet({ is: 'family', id: family.id, name: family.name });
      }),
  };
}
