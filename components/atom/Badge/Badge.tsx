import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { family, radius, space, useTheme, type Tone } from '@/lib/theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'stone' }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.frame}>
      <Text variant="caption" tone={tone} style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
    fontFamily: family.medium,
  },
});
