import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { inkOf, typography, type TextTone } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  align?: TextStyle['textAlign'];
  struck?: boolean;
}

export function Text({ variant = 'body', tone, align, struck, style, ...rest }: Props) {
  const quiet = struck || variant === 'caption' || variant === 'second';
  const look: TextStyle = {
    color: inkOf(tone ?? (quiet ? 'muted' : 'text')),
    textAlign: align,
    textDecorationLine: struck ? 'line-through' : 'none',
  };
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[typography[variant], look, style]} />;
}
