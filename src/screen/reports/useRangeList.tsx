import { Empty } from '@/components/molecules/Empty/Empty';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { rangeText } from '@/src/documents/reportWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { DayRange } from '@/src/types/records';

/** What every list behind a report has above its rows, and in their place. */
export function useRangeList(range: DayRange) {
  const { t } = useTranslation();
  return {
    header: <Text variant="second">{rangeText(range, useFormat())}</Text>,
    empty: <Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />,
  };
}
