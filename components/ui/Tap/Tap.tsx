import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/lib/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed or disabled. */
export function Tap({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, (pressed || rest.disabled) && layout.pressed]}
    />
  );
}
