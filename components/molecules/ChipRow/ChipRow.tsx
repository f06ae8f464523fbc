import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { layout } from '@/lib/theme';

interface Props {
  children: ReactNode;
  label?: string;
  /** Breaks into lines instead of scrolling sideways. */
  wrap?: boolean;
}

export function ChipRow({ children, label, wrap }: Props) {
  return (
    <View role="group" aria-label={label}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {wrap ? (
        <View style={layout.wrap}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={layout.row}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
