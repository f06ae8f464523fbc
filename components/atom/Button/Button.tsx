import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { radius, size, space, themed } from '@/lib/theme';

const useKinds = themed(({ colors, tones }) => ({
  primary: { ground: colors.accent, line: colors.accent, ink: colors.onAccent },
  secondary: { ground: colors.panel, line: colors.line, ink: colors.accent },
  tonal: { ground: colors.accentTint, line: colors.accentTint, ink: colors.accent },
  text: { ground: 'transparent', line: 'transparent', ink: colors.accent },
  danger: { ground: tones.red.tint, line: tones.red.tint, ink: tones.red.text },
}));

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof ReturnType<typeof useKinds>;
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
  const { ground, line, ink } = useKinds()[kind];
  const look = { backgroundColor: ground, borderColor: line, minHeight: large ? size.pay : size.touch };
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, look, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="name" align="center" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
