import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/lib/theme';
import { useCarts } from '@/src/store/cart';

/** Controls of the cart, which are dimmed and out of reach while it is being saved. */
export function Lockable({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const saving = useCarts((state) => state.saving);
  return <View style={[style, saving && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({ locked: { ...layout.pressed, pointerEvents: 'none' } });
