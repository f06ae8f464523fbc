import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, size, space, themedStyles, useTheme, type Tone } from '@/lib/theme';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** A category's colour. */
  dot?: Tone;
}

export function Chip({ label, onPress, selected, count, icon, dot }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'muted';
  return (
    <Tap {...chosenProps(selected)} meaning={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        {dot && <View style={[styles.dot, { backgroundColor: tones[dot].fill }]} />}
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: 280, justifyContent: 'center' },
  pill: {
    ...layout.row,
    gap: space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1, borderColor: colors.panel },
  label: { flexShrink: 1 },
}));
