import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { MAX_TEXT_SCALE, isAmount, themed, typography, type TextTone } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  align?: 'center' | 'right';
  struck?: boolean;
}

const onWeb = Platform.OS === 'web';
const faces = StyleSheet.create(typography);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  whole: (onWeb ? { whiteSpace: 'nowrap' } : {}) as TextStyle,
});

const useInk = themed(({ inkOf }) => {
  const inks: Partial<Record<TextTone, TextStyle>> = {};
  return (tone: TextTone) => (inks[tone] ??= StyleSheet.create({ ink: { color: inkOf(tone) } }).ink);
});

/** Where it has no room, a phone draws an amount smaller. */
const shrinksToFit = !onWeb && { numberOfLines: 1, adjustsFontSizeToFit: true };

/** An amount on its own never breaks across lines. */
export function Text({ variant = 'body', tone, align, struck, style, ...rest }: Props) {
  const ink = useInk();
  const quiet = struck || variant === 'caption' || variant === 'second';
  const whole =
    'fontVariant' in typography[variant] && typeof rest.children === 'string' && isAmount(rest.children);
  const look = [
    faces[variant],
    ink(tone ?? (quiet ? 'muted' : 'text')),
    align && styles[align],
    struck && styles.struck,
    whole && styles.whole,
    style,
  ];
  // The largest size is readable as it is, and seven digits of it fill a small phone.
  const growth = variant === 'amount' ? 1.3 : MAX_TEXT_SCALE;
  return <NativeText maxFontSizeMultiplier={growth} {...(whole && shrinksToFit)} {...rest} style={look} />;
}
