import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/lib/theme';

/** Edge-to-edge Android does not resize for the keyboard, so both phones pad. */
export function KeyboardSpace({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}
