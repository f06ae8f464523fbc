import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { layout } from '@/lib/theme';

const HIDDEN = Infinity;
const STAGE = Platform.OS === 'ios' ? 'Will' : 'Did';

// Followed for the whole app. KeyboardAvoidingView knows only of a keyboard that opens after it mounts, so a sheet
// opened from a search would lie behind the keyboard.
const useKeyboard = create(() => ({ top: HIDDEN }));

Keyboard.addListener(`keyboard${STAGE}Show`, (event) => {
  Keyboard.scheduleLayoutAnimation(event);
  // With "Prefer Cross-Fade Transitions", iOS can report a position of 0.
  useKeyboard.setState({ top: event.endCoordinates.screenY || HIDDEN });
});
Keyboard.addListener(`keyboard${STAGE}Hide`, () => useKeyboard.setState({ top: HIDDEN }));

/** Edge-to-edge Android does not resize for the keyboard, so both phones pad. It must start at the top of the window. */
export function KeyboardSpace({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const [height, setHeight] = useState(0);
  const paddingBottom = useKeyboard(({ top }) => Math.max(height - top, 0));
  return (
    <View
      // A browser reports no keyboard.
      onLayout={Platform.OS === 'web' ? undefined : ({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[layout.fill, style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
