import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums, itemCount } from '@/src/rules/cart';
import { openCart, useCarts } from '@/src/store/cart';
import { showSheet, useTill } from '@/src/store/till';
import { METHODS, type Method } from '@/src/types/records';
import { Lockable } from './Lockable';

interface Props {
  error: string | null;
  onConfirm: () => void;
  /** The cart's lines are folded away. */
  folded?: boolean;
  brief?: boolean;
}

const pickCustomer = () => showSheet({ is: 'customer' });
const unfold = () => useTill.setState({ unfolded: openCart().id });

/** All that a sale needs once its products are chosen: the method, and Confirm with the amount in it. */
export function PayBar({ error, onConfirm, folded, brief }: Props) {
  const { t } = useTranslation();
  const { setMethod } = useCartActions();
  const method = useCarts(({ open }) => open.method);
  const nameless = useCarts(({ open }) => open.partyId === null);
  const misfit = useCarts(({ open }) => cartSums(open).misfit);
  const warning = error ?? (misfit && problemText(misfit));

  function choose(next: Method) {
    setMethod(next);
    if (openCart().method === 'credit' && nameless) pickCustomer();
  }

  return (
    <View style={[styles.bar, brief && styles.brief]}>
      {warning && (
        <Notice
          text={warning}
          action={
            method === 'credit' && nameless ? { label: t('sell.choose'), onPress: pickCustomer } : undefined
          }
        />
      )}
      {!brief && (
        <Lockable>
          <Segments
            value={method}
            onChange={choose}
            options={METHODS.map((each) => ({ value: each, label: t(`methods.${each}`) }))}
          />
        </Lockable>
      )}
      <View style={layout.columns}>
        {folded && <CartButton />}
        <ConfirmButton onPress={onConfirm} />
      </View>
    </View>
  );
}

function CartButton() {
  const { t } = useTranslation();
  const n = useCarts(({ open }) => itemCount(open));
  return (
    <Button
      large
      kind="tonal"
      icon="chevron-up"
      label={t('sell.cartCount', { n })}
      style={layout.shrink}
      onPress={unfold}
    />
  );
}

function ConfirmButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const saving = useCarts((state) => state.saving);
  const due = useCarts(({ open }) => (open.lines.length > 0 ? cartSums(open).due : null));
  const words = due !== null && due < 0 ? 'sell.giveBack' : 'sell.confirm';
  const label = saving ? t('sell.saving') : t(words, { amount: money(Math.abs(due ?? 0)) });
  return <Button large grow label={label} disabled={due === null} busy={saving} onPress={onPress} />;
}

const styles = StyleSheet.create({ bar: { gap: space.xs }, brief: { paddingTop: space.xs } });
