import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { EndlessList } from '@/components/organisms/EndlessList/EndlessList';
import { useTranslation } from '@/lib/i18n';
import { layout, size, space } from '@/lib/theme';
import { useList, useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import type { Finder } from '@/src/hooks/useFinder';
import { caseKey } from '@/src/rules/text';
import { useCarts } from '@/src/store/cart';
import { useTill } from '@/src/store/till';
import type { ListedProduct } from '@/src/types/products';
import { ShelfChips } from './ShelfChips';
import { ShelfHead } from './ShelfHead';
import { TILE_GAP, Tile } from './Tile';
import { useCategories } from './useCategories';

const EDGE = space.md - TILE_GAP / 2;
const NARROWEST_TILE = { phone: 108, tablet: 132 };

interface Props {
  finder: Finder;
  width: number;
  cramped: boolean;
}

const idOf = ({ id }: ListedProduct) => id;

export function Shelf({ finder, width, cramped }: Props) {
  const { fontScale } = useWindowDimensions();
  const { store, search, choose, create } = finder;
  const { names, colours } = useCategories();
  const [tapped, setTapped] = useState<string | null>(null);
  const chosen = tapped !== null && names.includes(tapped) ? tapped : null;
  const category = search === '' ? chosen : null;
  const list = useList('pickProducts', { text: search, category, byFamily: true });
  const wholesale = useCarts((state) => state.open.wholesale);
  const arranging = useTill((state) => state.arranging);
  const pinning = useWrite('setPinned');
  const pin = arranging ? ({ id, pinned }: ListedProduct) => void pinning.run(id, !pinned) : undefined;
  const grid = useRef<FlashListRef<ListedProduct>>(null);
  useEffect(() => grid.current?.scrollToTop({ animated: false }), [search, category]);

  const room = (width - 2 * EDGE) / fontScale;
  const columns = Math.max(1, Math.floor(room / NARROWEST_TILE[width < size.sheet ? 'phone' : 'tablet']));
  const tileWidth = room / columns;

  return (
    <View style={layout.fill}>
      <View style={styles.head}>
        <ShelfHead finder={finder} hasCategories={names.length > 0} />
        {arranging && <Notice text={pinning.error} />}
        {names.length > 0 && (
          <View style={(cramped || search !== '') && styles.gone}>
            <ShelfChips names={names} colours={colours} chosen={chosen} onChoose={setTapped} />
          </View>
        )}
      </View>
      <EndlessList
        key={columns}
        ref={grid}
        testID="shelf"
        list={list}
        empty={<NoTiles searching={search !== ''} onCreate={create} />}
        numColumns={columns}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <Tile
            product={item}
            width={tileWidth}
            colour={item.category === null ? undefined : colours.get(caseKey(item.category))}
            wholesale={wholesale}
            onChoose={choose}
            onPin={pin}
          />
        )}
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y > 0 && store.getState().keyboard)
            store.setState({ keyboard: false });
        }}
        contentContainerStyle={styles.grid}
      />
    </View>
  );
}

function NoTiles({ searching, onCreate }: { searching: boolean; onCreate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNav();
  return searching ? (
    <Empty
      title={t('finder.noMatch')}
      action={{ label: t('finder.addProduct'), onPress: () => onCreate() }}
    />
  ) : (
    <Empty
      icon="storefront-outline"
      title={t('sell.firstProductTitle')}
      hint={t('sell.firstProductHint')}
      action={{ label: t('sell.firstProduct'), onPress: () => navigation.navigate('ProductEditor') }}
    />
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md },
  gone: { display: 'none' },
  grid: { paddingHorizontal: EDGE, paddingBottom: space.xs },
});
