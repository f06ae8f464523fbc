import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import { Spinner } from '@/components/atom/Spinner/Spinner';
import { LoadFailed } from '@/components/molecules/LoadFailed/LoadFailed';
import { RowKeyContext } from '@/components/ui/Tap/Tap';
import { Cell } from './Cell';

export interface ListSource<Item> {
  items: readonly Item[];
  loadMore?: () => void;
  isPending?: boolean;
  error?: unknown;
  retry?: () => void;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: ListSource<Item>;
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** How far ahead rows are drawn, once the list has been scrolled. Until then only those in sight are. */
const DRAW_DISTANCE = 250;
/** FlashList would fill the screen two rows at a time, measuring after each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

/** A recycling list that loads more near its end, and shows when it is loading, empty or failed. */
export function EndlessList<Item>({ list, empty, renderItem, keyExtractor, onScroll, ...rest }: Props<Item>) {
  const { items, loadMore, isPending, error, retry } = list;
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      overrideProps={FIRST_ROWS}
      CellRendererComponent={Cell}
      drawDistance={scrolled ? DRAW_DISTANCE : 0}
      onScroll={(event) => {
        setScrolled(true);
        onScroll?.(event);
      }}
      ListEmptyComponent={<View>{isPending ? <Spinner /> : !error && empty}</View>}
      ListFooterComponent={<View>{error ? <LoadFailed onRetry={() => retry?.()} /> : null}</View>}
      onEndReached={() => loadMore?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser would also take the focus away when the app scrolls the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      renderItem={(row) => (
        <RowKeyContext value={keyExtractor?.(row.item, row.index) ?? String(row.index)}>
          {renderItem?.(row)}
        </RowKeyContext>
      )}
      {...rest}
    />
  );
}
