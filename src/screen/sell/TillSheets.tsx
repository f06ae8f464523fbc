import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { LoadFailed } from '@/components/molecules/LoadFailed/LoadFailed';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums, quantityIn, withCustomer } from '@/src/rules/cart';
import { listPriceOf } from '@/src/rules/prices';
import type { RepeatPrices } from '@/src/rules/saleCarts';
import { PartyPicker } from '@/src/screen/ledger/PartyPicker';
import { FamilyGrid } from '@/src/screen/stock/FamilyGrid';
import { useCarts } from '@/src/store/cart';
import { closeSheet, useTill } from '@/src/store/till';
import type { Cart } from '@/src/types/drafts';
import type { Product } from '@/src/types/products';
import { ParkedSheet } from './CartTabs';
import { ColourSheet } from './ColourSheet';
import { DaySheet, DueSheet } from './form/DateSheets';
import { LineSheet } from './form/LineSheet';
import { NameSheet } from './form/NameSheet';
import { PaymentPartSheet } from './form/PaymentPartSheet';
import { SplitSheet } from './form/SplitSheet';

interface Props {
  onChoose: (product: Product) => void;
}

/** Whatever the till is asking. A line's question waits for its cart: the stored one, or the next after a save. */
export function TillSheets({ onChoose }: Props) {
  const { change } = useCartActions();
  const sheet = useTill((state) => state.sheet);
  const next = useTill((state) => state.questions[0]);
  const question = useCarts(({ restored, saving }) => (restored && !saving ? next : undefined));
  return (
    <>
      {sheet?.is === 'part' && <PaymentPartSheet part={sheet.part} onClose={closeSheet} />}
      {sheet?.is === 'family' && <FamilySheet id={sheet.id} name={sheet.name} onChoose={onChoose} />}
      {sheet?.is === 'prices' && <PricesSheet carts={sheet.carts} />}
      {sheet?.is === 'name' && <NameSheet />}
      {sheet?.is === 'split' && <SplitSheet />}
      {sheet?.is === 'day' && <DaySheet />}
      {sheet?.is === 'due' && <DueSheet />}
      {sheet?.is === 'parked' && <ParkedSheet />}
      {sheet?.is === 'colours' && <ColourSheet />}
      <PartyPicker
        type="customer"
        visible={sheet?.is === 'customer'}
        onClose={closeSheet}
        onPick={(customer) => {
          change((cart) => withCustomer(cart, customer?.id ?? null));
          closeSheet();
        }}
      />
      {question && <LineSheet key={question.id} question={question} />}
    </>
  );
}

function FamilySheet({ id, name, onChoose }: Props & { id: string; name: string }) {
  const { data: members, error, refetch } = useRead('familyMembers', id);
  const cart = useCarts((state) => state.open);
  return (
    <Sheet visible={Boolean(members ?? error)} title={name} onClose={closeSheet}>
      {members ? (
        <FamilyGrid
          members={members}
          priceOf={(member) => listPriceOf(member, cart)}
          inCart={(member) => quantityIn(cart, member.id)}
          onPick={(member) => {
            closeSheet();
            onChoose(member);
          }}
        />
      ) : (
        <LoadFailed onRetry={() => void refetch()} />
      )}
    </Sheet>
  );
}

function PricesSheet({ carts }: { carts: Record<RepeatPrices, Cart> }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const actions = useCartActions();
  return (
    <Sheet visible title={t('sell.whichPrices')} onClose={closeSheet}>
      <Panel flush>
        {(['today', 'last'] as const).map((prices) => (
          <ListRow
            key={prices}
            chevron
            title={t(`sell.prices.${prices}`)}
            value={money(cartSums(carts[prices]).total)}
            valueTone="accent"
            onPress={() => {
              closeSheet();
              actions.open(carts[prices]);
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
