import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/atom/Panel/Panel';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { dotted, goodsNamed } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums, itemCount } from '@/src/rules/cart';
import { distinct } from '@/src/rules/collections';
import { tabsIn } from '@/src/rules/tabs';
import { useCarts } from '@/src/store/cart';
import { closeSheet, showSheet } from '@/src/store/till';
import type { Cart } from '@/src/types/drafts';
import { Lockable } from './Lockable';

const MINUTE = 60_000;

const isNameless = ({ name }: Cart) => name === undefined;

/** How long a cart has waited, in words. */
function useAge() {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE / 4);
    return () => clearInterval(timer);
  }, []);
  return ({ since }: Cart) => {
    if (since === undefined) return '';
    const minutes = Math.max(Math.floor((now - Date.parse(since)) / MINUTE), 0);
    const hours = Math.floor(minutes / 60);
    if (hours === 0) return t('sell.minutes', { n: minutes });
    return hours < 24 ? t('sell.hours', { n: hours }) : t('sell.days', { n: Math.floor(hours / 24) });
  };
}

/** Each named cart is a chip. The others wait behind one. */
export function CartTabs() {
  const any = useCarts(({ open, parked }) => parked.length > 0 || open.name !== undefined);
  return any ? <Chips /> : null;
}

function Chips() {
  const styles = useStyles();
  const { money } = useFormat();
  const actions = useCartActions();
  const age = useAge();
  const parked = useCarts((state) => state.parked);
  const openTab = useCarts(({ open }) => (open.name === undefined ? null : open));
  const nameless = parked.filter(isNameless).length;
  const tabs = tabsIn(distinct([...parked, openTab]));

  return (
    <Lockable style={styles.row}>
      {tabs.length > 0 && (
        <View style={layout.fill}>
          <ChipRow>
            {tabs.map((tab) => {
              const chosen = tab === openTab;
              return (
                <Tap
                  key={tab.id}
                  {...chosenProps(chosen)}
                  onPress={() => chosen || actions.openTab(tab)}
                  style={styles.target}
                >
                  <View style={[styles.tab, chosen && styles.chosen]}>
                    <Text variant="label" tone={chosen ? 'onAccent' : 'text'} numberOfLines={1}>
                      {tab.name}
                    </Text>
                    <Text variant="caption" tone={chosen ? 'onAccent' : 'muted'}>
                      {dotted(money(cartSums(tab).total), age(tab))}
                    </Text>
                  </View>
                </Tap>
              );
            })}
          </ChipRow>
        </View>
      )}
      {nameless > 0 && <ParkedChip count={nameless} brief={tabs.length > 1} />}
    </Lockable>
  );
}

/** It stands outside the row that scrolls, so that no parked cart is out of sight. */
function ParkedChip({ count, brief }: { count: number; brief: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = dotted(t('sell.parkedChip'), String(count));
  return (
    <Tap aria-label={label} onPress={() => showSheet({ is: 'parked' })} style={styles.target}>
      <View style={[styles.tab, styles.parked]}>
        <Icon name="pause" size={18} tone="muted" />
        <Text variant="label">{brief ? count : label}</Text>
      </View>
    </Tap>
  );
}

export function ParkedSheet() {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useCartActions();
  const age = useAge();
  const parked = useCarts((state) => state.parked).filter(isNameless);
  const customers = useRead('getParties', distinct(parked.map((cart) => cart.partyId))).data;
  const titleOf = (cart: Cart) =>
    customers?.find(({ id }) => id === cart.partyId)?.name ?? t('sell.cartCount', { n: itemCount(cart) });
  return (
    <Sheet visible title={t('sell.parked')} onClose={closeSheet}>
      <Panel flush>
        {parked.map((cart) => (
          <ListRow
            key={cart.id}
            title={titleOf(cart)}
            subtitle={goodsNamed(cart.lines, { t, format })}
            value={format.money(cartSums(cart).due)}
            valueTone="accent"
            caption={age(cart)}
            chevron
            onPress={() => {
              closeSheet();
              actions.open(cart);
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.row, paddingHorizontal: space.md },
  target: { minHeight: size.touch, maxWidth: 240, justifyContent: 'center' },
  tab: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  parked: { ...layout.row, gap: space.sm / 2, minWidth: size.touch, minHeight: 42 },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
