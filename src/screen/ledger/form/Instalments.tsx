import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { groupBy } from '@/src/rules/collections';
import { instalmentsOf } from '@/src/rules/dues';
import { LIMITS } from '@/src/rules/limits';
import type { DueTerms, Money } from '@/src/types/records';

interface Props {
  amount: Money;
  terms: DueTerms;
  onChange: (count: number) => void;
}

/** The preview is always two lines, so the buttons stay under the finger while the count changes. */
export function Instalments({ amount, terms: { due, instalments }, onChange }: Props) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const parts = due === null ? [] : instalmentsOf(Math.max(amount, 0), due, instalments);
  const sizes = [...groupBy(parts, (part) => part.amount)].map(
    ([size, own]) => `${own.length} × ${money(size)}`,
  );
  const ends = parts.filter((_, index) => index === 0 || index === instalments - 1);
  return (
    <View role="group" aria-label={t('ledger.due.instalments')}>
      <View style={layout.row}>
        <Text variant="label" tone="muted" style={layout.fill}>
          {t('ledger.due.instalments')}
        </Text>
        <IconButton
          icon="minus-circle-outline"
          tone="accent"
          label={t('ledger.due.fewer')}
          disabled={instalments === 1}
          onPress={() => onChange(instalments - 1)}
        />
        <Text variant="figure">{instalments}</Text>
        <IconButton
          icon="plus-circle-outline"
          tone="accent"
          label={t('ledger.due.more')}
          disabled={instalments === LIMITS.instalments}
          onPress={() => onChange(instalments + 1)}
        />
      </View>
      <Text variant="money" aria-live="polite">
        {instalments > 1 ? sizes.join(' + ') : t('ledger.due.atOnce')}
      </Text>
      <Text variant="second">{ends.map((part) => day(part.day)).join(' – ') || t('ledger.due.none')}</Text>
    </View>
  );
}
