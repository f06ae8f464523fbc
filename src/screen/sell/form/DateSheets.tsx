import { Button } from '@/components/atom/Button/Button';
import { MonthGrid } from '@/components/molecules/MonthGrid/MonthGrid';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useToday } from '@/src/hooks/useToday';
import { cartSums } from '@/src/rules/cart';
import { distinct } from '@/src/rules/collections';
import { draftDay } from '@/src/rules/correction';
import { oneDay } from '@/src/rules/days';
import { DueFields } from '@/src/screen/ledger/form/DueFields';
import { useCarts } from '@/src/store/cart';
import { closeSheet } from '@/src/store/till';

/** The day of a sale that was forgotten. */
export function DaySheet() {
  const { t } = useTranslation();
  const today = useToday();
  const { update } = useCartActions();
  const { day = today, corrects } = useCarts((state) => state.open);
  return (
    <Sheet visible title={t('sell.dayTitle')} onClose={closeSheet}>
      <MonthGrid
        marked={oneDay(day)}
        max={today}
        onPick={(chosen) => {
          update({ day: draftDay(chosen, today, corrects) });
          closeSheet();
        }}
      />
    </Sheet>
  );
}

/** When a credit sale is to be paid. */
export function DueSheet() {
  const { t } = useTranslation();
  const today = useToday();
  const { update } = useCartActions();
  const cart = useCarts((state) => state.open);
  const [customer] = useRead('getParties', distinct([cart.partyId])).data ?? [];
  return (
    <Sheet
      visible
      title={t('sell.due')}
      onClose={closeSheet}
      footer={<Button label={t('sell.done')} onPress={closeSheet} />}
    >
      {customer && (
        <DueFields
          unfolded
          value={cart}
          onChange={update}
          party={customer}
          day={cart.day ?? today}
          amount={Math.max(cartSums(cart).total - (cart.paidNow?.amount ?? 0), 0)}
        />
      )}
    </Sheet>
  );
}
