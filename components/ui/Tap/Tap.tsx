import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/lib/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const onWeb = Platform.OS === 'web';

/** As on a phone, a press leaves the focus in the field that has it. A scanner's Enter would otherwise press again. */
const keepsFocus = onWeb && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/** ARIA has no selected state for a button, and the phones have no pressed state. */
export const chosenProps = (chosen?: boolean) =>
  onWeb ? { 'aria-pressed': chosen } : { 'aria-selected': chosen };

/** A button that dims while it is pressed or disabled. */
export function Tap({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...keepsFocus}
      {...rest}
      style={({ pressed }) => [style, (pressed || rest.disabled) && layout.pressed]}
    />
  );
}
