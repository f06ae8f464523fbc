import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EndlessList, type ListSource } from '@/components/organisms/EndlessList/EndlessList';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';

interface Props<Item> {
  list: ListSource<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Left out, rows are keyed by their `id`, or failing that their place. */
  keyOf?: (item: Item) => string;
  /** Search and filters, which stay in view above the rows. */
  controls?: ReactNode;
  header?: ReactNode;
  empty?: ReactNode;
}

const idOf = (item: unknown, index: number) => String((item as { id?: string }).id ?? index);

/** Rows in one white panel, under a header that scrolls with them. The end stays clear of a Fab. */
export function PagedList<Item>({ list, renderItem, keyOf, controls, header, empty }: Props<Item>) {
  const styles = useStyles();
  // Not by index: FlashList does not draw a row again for a change of that alone.
  const [first, last] = [list.items[0], list.items.at(-1)];
  return (
    <>
      {controls ? <View style={layout.controls}>{controls}</View> : null}
      <EndlessList
        list={list}
        empty={empty}
        keyExtractor={keyOf ?? idOf}
        renderItem={({ item, index }) => (
          <View style={[styles.row, item === first && styles.first, item === last && styles.last]}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={<View style={header ? styles.header : null}>{header}</View>}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const edge = StyleSheet.hairlineWidth;

const useStyles = themedStyles(({ colors }) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: size.fabClearance },
  header: { gap: space.sm, paddingBottom: space.md },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderColor: colors.line,
    borderLeftWidth: edge,
    borderRightWidth: edge,
  },
  first: { borderTopWidth: edge, borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  last: {
    borderBottomWidth: edge,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
}));
