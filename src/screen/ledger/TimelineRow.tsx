import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { dotted, goodsNamed, methodName, recordMoment, recordTitle } from '@/src/documents/recordWords';
import type { LedgerRow } from '@/src/documents/statement';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { PartyType } from '@/src/types/records';
import { useBalanceWords } from './useBalanceWords';

export function TimelineRow({ row, type }: { row: LedgerRow; type: PartyType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const nav = useNav();
  const { record, delta, balance } = row;
  const voided = record.voidedAt !== null;
  const amount = format.money(delta === 0 ? Math.abs(record.total) : delta);
  return (
    <ListRow
      title={dotted(recordTitle(record, t), methodName(record, t))}
      subtitle={`${recordMoment(record, format)}\n${record.note ?? goodsNamed(record.lines, { t, format })}`.trim()}
      value={delta > 0 ? `+${amount}` : amount}
      valueTone={delta === 0 ? 'muted' : delta > 0 ? 'amber' : 'green'}
      caption={
        voided
          ? null
          : balance < 0
            ? describe(type, balance).text
            : t('ledger.page.balance', { amount: format.money(balance) })
      }
      badge={voided ? { label: t('history.voided') } : null}
      struck={voided}
      onPress={() => nav.navigate('Record', { id: record.id })}
    />
  );
}
