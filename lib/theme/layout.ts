import { StyleSheet } from 'react-native';
import { size, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Fields, buttons or tiles side by side. */
  columns: { flexDirection: 'row', gap: space.sm },
  /** Side by side while their least widths allow. */
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  /** A figure at the end of a `wrap` row, on its first line or below. */
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stack: { gap: space.md },
  /** Search and filters above a list. */
  controls: { paddingHorizontal: space.lg, paddingBottom: 2 },
  /** Keeps a page readable on a tablet. */
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  pressed: { opacity: 0.6 },
});
