import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, size, space, useRoom, type TextTone } from '@/lib/theme';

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
  const { forWords } = useRoom();
  const content = (
    <View style={[layout.wrap, onPress && layout.fill]}>
      <Text
        variant={strong ? 'name' : 'body'}
        tone={strong ? 'text' : 'muted'}
        style={[layout.fill, forWords]}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'figure' : 'money'}
        tone={tone}
        struck={struck}
        align="right"
        style={layout.trailing}
      >
        {value}
      </Text>
    </View>
  );
  if (!onPress) return content;
  return (
    <Tap meaning={label} onPress={onPress} style={[layout.row, styles.target]}>
      {content}
      <Icon name="chevron-right" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.touch, paddingVertical: space.xs } });
