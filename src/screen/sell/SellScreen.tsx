import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastSlot } from '@/components/molecules/ToastSlot/ToastSlot';
import { KeyboardSpace } from '@/components/ui/KeyboardSpace/KeyboardSpace';
import { layout, size, themedStyles } from '@/lib/theme';
import { useAwakeTill } from '@/src/hooks/useAwakeTill';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFinder } from '@/src/hooks/useFinder';
import { usePresentPrices } from '@/src/hooks/usePresentPrices';
import { useQuietRanking } from '@/src/hooks/useQuietRanking';
import { useStoredCarts } from '@/src/hooks/useStoredCarts';
import { inTurn, openCart, useCarts } from '@/src/store/cart';
import { EMPTY_BOX } from '@/src/store/finder';
import { useTill } from '@/src/store/till';
import { CartTabs } from './CartTabs';
import { Shelf } from './Shelf';
import { BAR_HEIGHT, PANEL_ROOM, Till } from './Till';
import { TillSheets } from './TillSheets';

/** Below this height the keyboard is up on a small phone, and the goods get the room of the chips. */
const CRAMPED = 440;

const ownerId = () => openCart().id;

/** It has no title row: on a small phone that room is the third row of goods. */
export function SellScreen() {
  const styles = useStyles();
  const restored = useStoredCarts();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const wide = width >= size.wide;
  const [cramped, setCramped] = useState(false);
  const finder = useFinder({ onPick: useCartActions().add, inTurn, ownerId });
  const { store, search, choose } = finder;
  usePresentPrices();
  useQuietRanking();
  useAwakeTill();
  useEffect(
    () =>
      useCarts.subscribe(({ saving }, before) => {
        if (saving && !before.saving) store.setState({ ...EMPTY_BOX, keyboard: false });
      }),
    [store],
  );
  // A result that was weighed or taken by the case ends the search, as one that was tapped does.
  useEffect(
    () =>
      useTill.subscribe(({ questions }, before) => {
        if (questions.length < before.questions.length) store.setState(EMPTY_BOX);
      }),
    [store],
  );

  return (
    <KeyboardSpace style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View
        style={[layout.fill, wide && styles.sideBySide]}
        onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED)}
      >
        <View style={layout.fill}>
          {/* Mounted at once, so that its products are read before the tab bar counts the whole catalogue. */}
          <Shelf finder={finder} width={width - left - right - (wide ? PANEL_ROOM : 0)} cramped={cramped} />
          <ToastSlot />
          {!cramped && <CartTabs />}
        </View>
        {restored ? (
          <Till wide={wide} brief={cramped && search !== ''} />
        ) : (
          <View style={wide ? styles.panelRoom : styles.barRoom} />
        )}
      </View>
      <TillSheets onChoose={choose} />
    </KeyboardSpace>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  barRoom: { height: BAR_HEIGHT },
  panelRoom: { width: PANEL_ROOM },
}));
