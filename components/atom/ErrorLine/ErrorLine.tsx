import { View } from 'react-native';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { Text } from '@/components/ui/Text/Text';

/** What is wrong with the field above it. */
export function ErrorLine({ text }: { text: string }) {
  const view = useAttention(text);
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="caption" tone="red">
        {text}
      </Text>
    </View>
  );
}
