import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/atom/Spinner/Spinner';
import { LoadFailed } from '@/components/molecules/LoadFailed/LoadFailed';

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

/** The phones' default. A browser's is twice as far. */
const DRAW_DISTANCE = 250;

/** A recycling list that loads more near its end, and shows when it is loading, empty or failed. */
export function EndlessList<Item>({ list, empty, ...rest }: Props<Item>) {
  const { items, loadMore, isPending, error, retry } = list;
  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      ListEmptyComponent={<View>{isPending ? <Spinner /> : !error && empty}</View>}
      ListFooterComponent={<View>{error ? <LoadFailed onRetry={() => retry?.()} /> : null}</View>}
      onEndReached={() => loadMore?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}
