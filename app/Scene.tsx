import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { layout } from '@/lib/theme';
import { useFocused } from '@/lib/useFocused';

/** In a browser, takes content out of the tab order while keeping its layout. */
export const outOfReach = (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle;

export function Scene({ children }: { children: ReactNode }) {
  return <View style={[layout.fill, !useFocused() && outOfReach]}>{children}</View>;
}
