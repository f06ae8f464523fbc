import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useTheme, type TextTone } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  align?: 'center' | 'right';
  struck?: boolean;
}

const faces = StyleSheet.create(typography);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});

export function Text({ variant = 'body', tone, align, struck, style, ...rest }: Props) {
  const { inkOf } = useTheme();
  const quiet = struck || variant === 'caption' || variant === 'second';
  const color = inkOf(tone ?? (quiet ? 'muted' : 'text'));
  const look = [faces[variant], align && styles[align], struck && styles.struck, { color }, style];
  // The largest size is readable as it is, and seven digits of it fill a small phone.
  const growth = variant === 'amount' ? 1.3 : 2;
  return <NativeText maxFontSizeMultiplier={growth} {...rest} style={look} />;
}
