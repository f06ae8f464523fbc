import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, size, type TextTone } from '@/lib/theme';

interface Props {
  label: string;
  value: string;
  tone?: TextTone;
  /** For a total. */
  strong?: boolean;
  struck?: boolean;
  onPress?: () => void;
}

export function ValueRow({ label, value, tone, strong, struck, onPress }: Props) {
  const content = (
    <>
      <Text variant={strong ? 'name' : 'body'} tone={strong ? 'text' : 'muted'} style={layout.fill}>
        {label}
      </Text>
      <Text
        variant={strong ? 'figure' : 'money'}
        tone={tone}
        struck={struck}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View style={layout.row}>{content}</View>;
  return (
    <Tap onPress={() => onPress()} style={[layout.row, styles.target]}>
      {content}
      <Icon name="chevron-right" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '65%' }, target: { minHeight: size.touch } });
