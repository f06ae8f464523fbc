import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { useTheme, type TextTone } from '@/lib/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration only: whatever holds an icon carries the label. Its font is loaded at launch, so it is one letter of text. */
export function Icon({ name, size = 22, tone = 'muted' }: Props) {
  const { inkOf } = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: inkOf(tone) }]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
