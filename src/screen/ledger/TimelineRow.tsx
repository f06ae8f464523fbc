import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { ledgerTitle, type LedgerRow } from '@/src/documents/statement';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { dayOf } from '@/src/rules/days';
import type { PartyType } from '@/src/types/records';
import { useBalanceWords } from './useBalanceWords';

/** More than fit on the row's line. */
const ITEMS_NAMED = 6;

export function TimelineRow({ row, type }: { row: LedgerRow; type: PartyType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const nav = useNav();
  const { record, delta, balance } = row;
  const voided = record.voidedAt !== null;
  // A backdated record's time of entry says nothing about its day.
  const time = dayOf(record.createdAt) === record.day ? ` ${format.time(record)}` : '';
  const items = record.lines
    .slice(0, ITEMS_NAMED)
    .map(({ productId, name, qty }) =>
      productId === null ? name || t('ledger.row.openLine') : `${format.qty(qty)} × ${name}`,
    );
  const about = record.note ?? items.join(', ');
  const amount = format.money(delta === 0 ? Math.abs(record.total) : delta);
  return (
    <ListRow
      title={ledgerTitle(record, format.language)}
      subtitle={format.day(record.day) + time + (about ? `\n${about}` : '')}
      value={delta > 0 ? `+${amount}` : amount}
      valueTone={delta === 0 ? 'muted' : delta > 0 ? 'amber' : 'green'}
      caption={
        voided
          ? null
          : balance < 0
            ? describe(type, balance).text
            : t('ledger.page.balance', { amount: format.money(balance) })
      }
      badge={voided ? { label: t('ledger.row.voided') } : null}
      struck={voided}
      onPress={() => nav.navigate('Record', { id: record.id })}
    />
  );
}
