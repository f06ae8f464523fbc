import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { Spinner } from '@/components/atom/Spinner/Spinner';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { LoadFailed } from '@/components/molecules/LoadFailed/LoadFailed';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useProductFinder } from '@/src/hooks/useProductFinder';
import { useSettings } from '@/src/hooks/useSettings';
import { isLow } from '@/src/rules/stock';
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
  const { list, categories, category, unknownCode, enteredName } = finder;
  const columns = Math.max(fontScale > 1.3 ? 1 : 2, Math.floor(width / (TILE_WIDTH * fontScale)));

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
      <FlashList
        key={`${columns} ${category} ${finder.searching}`}
        data={list.items}
        numColumns={columns}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <Tile product={item} low={isLow(item, defaultLowStock)} onEdit={onEdit} />}
        ListEmptyComponent={<View>{list.isPending ? <Spinner /> : !list.error && empty}</View>}
        ListFooterComponent={<View>{list.error ? <LoadFailed onRetry={list.retry} /> : null}</View>}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  grid: { paddingHorizontal: space.md, paddingBottom: space.md },
});
