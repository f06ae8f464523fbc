import type { ComponentProps } from 'react';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { METHOD_TONES, space, themedStyles } from '@/lib/theme';
import {
  dotted,
  goodsNamed,
  methodName,
  recordTime,
  recordTitle,
  voidBadge,
} from '@/src/documents/recordWords';
import { rangeText } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { oneDay } from '@/src/rules/days';
import type { Money, NamedRecord } from '@/src/types/records';

interface Props extends Omit<ComponentProps<typeof PagedList<NamedRecord>>, 'renderItem'> {
  /** The part of a record that the list is about. Left out, it is the total. */
  amountOf?: (record: NamedRecord) => Money;
}

/** Records of any kind, under a heading for each day. A row opens its record. */
export function RecordList({ amountOf, ...props }: Props) {
  const { items } = props.list;
  return (
    <PagedList
      {...props}
      renderItem={(record, index) => (
        <RecordRow
          record={record}
          amount={amountOf?.(record) ?? record.total}
          startsDay={items[index - 1]?.day !== record.day}
        />
      )}
    />
  );
}

interface RowProps {
  record: NamedRecord;
  amount: Money;
  startsDay: boolean;
}

function RecordRow({ record, amount, startsDay }: RowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { id, method, day, total, partyName } = record;
  const cardPart = record.cardPart > 0 ? ` + ${t('methods.card')}` : '';
  const paid = method && { label: methodName(record, t) + cardPart, tone: METHOD_TONES[method] };

  return (
    <>
      {startsDay && (
        <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.day}>
          {rangeText(oneDay(day), format)}
        </Text>
      )}
      <ListRow
        title={dotted(recordTitle(record, t), partyName)}
        subtitle={dotted(recordTime(record, format), record.note ?? goodsNamed(record.lines, { t, format }))}
        value={format.money(amount)}
        caption={
          total > 0 && Math.abs(amount) !== total
            ? t('history.ofTotal', { total: format.money(total) })
            : null
        }
        badge={voidBadge(record, t) ?? paid}
        struck={record.voidedAt !== null}
        onPress={() => nav.push('Record', { id })}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.inset },
}));
