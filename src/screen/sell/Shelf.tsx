import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { EndlessList } from '@/components/organisms/EndlessList/EndlessList';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useProductFinder } from '@/src/hooks/useProductFinder';
import { useSettings } from '@/src/hooks/useSettings';
import { isLow } from '@/src/rules/stock';
import type { Product } from '@/src/types/records';
import type { EditedLine } from './LineSheet';
import { Tile } from './Tile';

const TILE_WIDTH = 150;

export function Shelf({ onEdit }: { onEdit: (line: EditedLine) => void }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { defaultLowStock } = useSettings();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const finder = useProductFinder();
  const { list, text, categories, category, unknownCode, enteredName } = finder;
  const columns = Math.max(fontScale > 1.3 ? 1 : 2, Math.floor(width / (TILE_WIDTH * fontScale)));
  const grid = useRef<FlashListRef<Product>>(null);
  useEffect(() => grid.current?.scrollToTop({ animated: false }), [text, enteredName, category]);

  function create(code?: string) {
    finder.forgetCode();
    finder.setText('');
    navigation.navigate('ProductEditor', { code, intoCart: true });
  }

  const empty = finder.searching ? (
    <Empty
      icon="magnify"
      title={t('sell.noMatch')}
      hint={t('sell.noMatchHint')}
      action={{ label: t('sell.newProduct'), onPress: () => create() }}
    />
  ) : (
    <Empty
      icon="storefront-outline"
      title={t('sell.firstProductTitle')}
      hint={t('sell.firstProductHint')}
      action={{ label: t('sell.firstProduct'), onPress: () => navigation.navigate('ProductEditor') }}
    />
  );

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.finder}>
        <SearchBox
          label={t('sell.search')}
          value={finder.text}
          onChangeText={finder.setText}
          onSubmit={finder.submit}
        />
        {unknownCode !== null && (
          <Notice
            tone="amber"
            text={t('sell.unknownCode', { code: unknownCode })}
            action={{ label: t('sell.newProduct'), onPress: () => create(unknownCode) }}
            onClose={finder.forgetCode}
          />
        )}
        {enteredName !== null && (
          <ChipRow>
            <Chip selected icon="close" label={enteredName} onPress={() => finder.setText('')} />
          </ChipRow>
        )}
        {enteredName === null && categories.length > 0 && (
          <ChipRow>
            <Chip
              label={t('sell.all')}
              selected={category === null}
              onPress={() => finder.chooseCategory(null)}
            />
            {categories.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                selected={name === category}
                onPress={() => finder.chooseCategory(name)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <EndlessList
        key={columns}
        ref={grid}
        list={list}
        empty={empty}
        numColumns={columns}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <Tile product={item} low={isLow(item, defaultLowStock)} onEdit={onEdit} />}
        contentContainerStyle={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  grid: { paddingHorizontal: space.md, paddingBottom: space.md },
});
