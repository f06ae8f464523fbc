import { Empty } from '@/components/molecules/Empty/Empty';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { dotted } from '@/src/documents/recordWords';
import { rangeText } from '@/src/documents/reportWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { DayRange } from '@/src/types/records';

/** What every list behind a report has above its rows, and in their place. */
export function useRangeList(range: DayRange, hint?: string) {
  const { t } = useTranslation();
  return {
    header: <Text variant="second">{dotted(rangeText(range, useFormat()), hint)}</Text>,
    empty: <Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />,
  };
}

/** Records stand under a heading for their day, so a single day is not named twice. */
export function useRangeRecords(range: DayRange) {
  const { header, empty } = useRangeList(range);
  return { header: range.from !== range.to && header, empty };
}
