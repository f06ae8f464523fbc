import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { layout, space } from '@/lib/theme';
import { groupBy } from '@/src/rules/collections';

interface Props<Cell> {
  cells: Cell[];
  colourOf: (cell: Cell) => string | null;
  keyOf: (cell: Cell) => string;
  renderCell: (cell: Cell) => ReactNode;
}

/** Five sizes fit across a small phone. */
const CELL_WIDTH = 52;

/** A row of sizes for each colour. A long row wraps, so that no size is out of sight. */
export function SizeGrid<Cell>({ cells, colourOf, keyOf, renderCell }: Props<Cell>) {
  const room = { minWidth: CELL_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={layout.stack}>
      {[...groupBy(cells, colourOf)].map(([colour, row]) => (
        <View key={colour} style={styles.colour}>
          {colour ? <Text variant="label">{colour}</Text> : null}
          <View style={styles.sizes}>
            {row.map((cell) => (
              <View key={keyOf(cell)} style={[styles.cell, room]}>
                {renderCell(cell)}
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  colour: { gap: space.xs },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { maxWidth: '100%' },
});
