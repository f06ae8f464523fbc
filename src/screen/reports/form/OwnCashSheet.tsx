import { useState } from 'react';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { AmountSheet, type RecordSheetProps } from './AmountSheet';

const DIRECTIONS = ['takenOut', 'putIn'] as const;

export function OwnCashSheet(props: RecordSheetProps<'ownCash'>) {
  const { t } = useTranslation();
  const write = useWrite('recordOwnCash', { saved: true });
  const [reason, setReason] = useState(props.corrects?.reason ?? 'takenOut');
  return (
    <AmountSheet
      {...props}
      title={t(`reports.form.${reason}`)}
      write={write}
      save={(draft) => write.run({ ...draft, reason })}
    >
      <Segments
        options={DIRECTIONS.map((value) => ({ value, label: t(`reports.form.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Text variant="caption">{t('reports.form.ownCashHint')}</Text>
    </AmountSheet>
  );
}
