import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';

interface Props extends ViewProps {
  /** No padding or gaps, for list rows. */
  flush?: boolean;
}

export function Panel({ flush, style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[styles.panel, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.panel, borderColor: colors.line, borderWidth: StyleSheet.hairlineWidth },
  flush: { borderRadius: radius.panel, overflow: 'hidden' },
  padded: { borderRadius: radius.card, padding: space.lg, gap: space.md },
}));
