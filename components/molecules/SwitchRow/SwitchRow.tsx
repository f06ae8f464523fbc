import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, size } from '@/lib/theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props) {
  return (
    <Tap
      role="switch"
      meaning={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layout.fill}>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={size.touch}
        tone={value ? 'accent' : 'faint'}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, minHeight: size.touch } });
