import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { balanceWords, ledgerTitle, namedLines, termsText } from '@/src/documents/ledgerWords';
import { dotted, goodsNamed, recordMoment, voidBadge } from '@/src/documents/recordWords';
import type { LedgerRow } from '@/src/documents/statement';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { PartyType } from '@/src/types/records';

export function TimelineRow({ row, type }: { row: LedgerRow; type: PartyType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const wording = { t, format };
  const { record, delta, balance } = row;
  const voided = record.voidedAt !== null;
  const amount = format.money(delta === 0 ? Math.abs(record.total) : delta);
  const after = balanceWords(type, balance, wording).text;
  const details = dotted(record.note, goodsNamed(namedLines(record), wording), termsText(record, wording));
  return (
    <ListRow
      title={ledgerTitle(record, t)}
      subtitle={`${recordMoment(record, format)}\n${details}`.trim()}
      value={delta > 0 ? `+${amount}` : amount}
      valueTone={delta === 0 ? 'muted' : delta > 0 ? 'amber' : 'green'}
      caption={voided ? null : balance < 0 ? after : t('ledger.page.balance', { amount: after })}
      badge={voidBadge(record, t)}
      struck={voided}
      onPress={() => nav.navigate('Record', { id: record.id })}
    />
  );
}
