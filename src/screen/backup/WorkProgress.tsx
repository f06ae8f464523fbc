import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Text } from '@/components/ui/Text/Text';

export function WorkProgress({ label, percent }: { label: string; percent: number | null }) {
  if (percent === null) return null;
  return (
    <>
      <Text variant="second" role="status">
        {label}
      </Text>
      <View>
        <ProgressBar aria-label={label} animatedValue={percent / 100} />
      </View>
    </>
  );
}
