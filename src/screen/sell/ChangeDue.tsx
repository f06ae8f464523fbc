import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import type { Money } from '@/src/types/records';

export function ChangeDue({ amount }: { amount: Money }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View style={layout.row}>
      <Text variant="name" style={layout.fill}>
        {t('sell.change')}
      </Text>
      <Text variant="amount" tone="green">
        {money(amount)}
      </Text>
    </View>
  );
}
