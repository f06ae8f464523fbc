import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { Wheel } from '@/components/ui/Wheel/Wheel';
import { isAmount, radius, size, space, themedStyles, useRoom } from '@/lib/theme';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  tonal: 'accent',
  text: 'accent',
  danger: 'red',
} as const;
const ICON = 20;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** The taller payment button. */
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  large,
  grow,
  style,
}: Props) {
  const styles = useStyles();
  const { forAmount } = useRoom();
  const ink = INKS[kind];
  const sign = icon && <Icon name={icon} size={ICON} tone={ink} />;
  const amount = label.split(' ').find(isAmount);
  const roomForAmount = amount
    ? { minWidth: forAmount(amount, 'name') + 2 * space.md + (icon ? ICON + space.xs : 0) }
    : null;
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[kind], large && styles.large, grow && styles.grow, roomForAmount, style]}
    >
      {busy ? <Wheel tone={ink}>{sign}</Wheel> : sign}
      <Text variant="name" align="center" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.panel, borderColor: colors.line },
  tonal: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  text: { borderColor: 'transparent' },
  danger: { backgroundColor: tones.red.tint, borderColor: tones.red.tint },
  large: { minHeight: size.pay },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}));
