import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, size, space } from '@/lib/theme';
import { dotted, lineName } from '@/src/documents/recordWords';
import { useCartActions } from '@/src/hooks/useCartActions';
import { cartSums, lastLine } from '@/src/rules/cart';
import { chargedLines } from '@/src/rules/exchange';
import { shortened } from '@/src/rules/text';
import { useCarts } from '@/src/store/cart';
import { askAboutLine } from '@/src/store/till';
import { CartCustomer, CustomerWarnings } from './CartCustomer';
import { CartPurpose, useCartPurpose } from './CartPurpose';
import { ChangeDue } from './ChangeDue';
import { Lockable } from './Lockable';
import { useCartWords } from './useCartWords';

const TAB_LETTERS = 12;

/** The folded cart: the last line added, which a tap edits, and whatever else Confirm would save. */
export function CartGlance() {
  const { t } = useTranslation();
  const words = useCartWords();
  const { park } = useCartActions();
  const partyId = useCarts(({ open }) => open.partyId);
  const isTab = useCarts(({ open }) => open.name !== undefined);
  const extras = useCarts(({ open }) => words.extras(open));
  const change = useCarts(({ open }) => cartSums(open).change);
  const purpose = useCartPurpose();
  // A part is paid beside its table's chip, where a notice would cost a row of goods.
  const part = purpose?.isPart ? purpose : null;
  const notes = dotted(part?.text, extras);
  return (
    <Lockable>
      {purpose && !part && <CartPurpose {...purpose} />}
      <View style={styles.row}>
        <LastLine />
        {partyId !== null && <CartCustomer id={partyId} brief />}
        {isTab && partyId === null && (
          <Button kind="text" icon="pause" label={t('sell.park')} onPress={park} />
        )}
        {part && partyId === null && <Button kind="text" {...part.wayOut} />}
      </View>
      {notes !== '' && (
        <Text variant="caption" tone="accent" style={styles.notes}>
          {notes}
        </Text>
      )}
      {partyId !== null && <CustomerWarnings id={partyId} />}
      {change !== null && <ChangeDue amount={change} />}
    </Lockable>
  );
}

function LastLine() {
  const { t } = useTranslation();
  const { charge } = useCartWords();
  const cart = useCarts((state) => state.open);
  const line = lastLine(cart);
  const name = line && lineName(line, t);
  const { detail, total } = charge(chargedLines(cart).filter(({ key }) => key === line?.key));
  if (!line) {
    return (
      <Text variant="second" style={styles.hint}>
        {t(cart.exchange ? 'sell.exchangeHint' : 'sell.emptyCartHint')}
      </Text>
    );
  }
  const figures = line.productId === null ? total : detail;
  // A tab's own chip may be out of sight.
  const second = dotted(cart.name && shortened(cart.name, TAB_LETTERS), figures);
  return (
    <Tap
      aria-label={`${t('sell.editLine')}: ${name}, ${dotted(cart.name, figures)}`}
      onPress={() => askAboutLine(line)}
      style={styles.line}
    >
      <Icon name="pencil-outline" size={20} tone="accent" />
      <View style={layout.fill}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption">{second}</Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: size.touch },
  line: { ...layout.row, flex: 1, minHeight: size.touch },
  hint: { flex: 1, paddingLeft: space.sm / 2 },
  notes: { paddingBottom: space.sm / 2 },
});
