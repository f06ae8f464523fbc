import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { size, type TextTone } from '@/lib/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'text', disabled }: Props) {
  return (
    <Tap aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
