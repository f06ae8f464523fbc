import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { dayOf } from '@/src/rules/days';
import type { Method, ShopRecord } from '@/src/types/records';

const METHOD_TONES: Record<Method, Tone> = { cash: 'green', card: 'blue', transfer: 'blue', credit: 'amber' };
const NAMED_LINES = 3;

/** A record of any kind in a list. It opens the record. */
export function RecordRow({ record }: { record: ShopRecord & { partyName?: string | null } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { id, kind, number, reason, method, day, lines, note, partyName } = record;
  const voided = record.voidedAt !== null;

  const what = reason ? t(`reasons.${reason}`) : t(`kinds.${kind}`);
  const title = [number === null ? what : `${what} #${number}`, partyName].filter(Boolean).join(' · ');
  // The time of entry says nothing about a record that was dated back.
  const when =
    dayOf(record.createdAt) === day ? `${format.day(day)} ${format.time(record)}` : format.day(day);
  const names = lines.slice(0, NAMED_LINES).flatMap((line) => line.name || []);
  const details = note ?? names.join(', ') + (lines.length > NAMED_LINES ? '…' : '');
  const paid = method && {
    label: kind === 'purchase' && method === 'credit' ? t('purchase.onAccount') : t(`methods.${method}`),
    tone: METHOD_TONES[method],
  };

  return (
    <ListRow
      title={title}
      subtitle={details ? `${when}\n${details}` : when}
      value={kind === 'adjust' ? null : format.money(record.total)}
      badge={voided ? { label: t('purchase.voided'), tone: 'stone' } : paid}
      struck={voided}
      onPress={() => nav.push('Record', { id })}
    />
  );
}
