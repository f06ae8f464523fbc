import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { dueMark } from '@/src/documents/ledgerWords';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import type { Party } from '@/src/types/parties';

/** What is still to pay on each due date. */
export function DuesSheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <Sheet visible scroll={false} title={t('ledger.due.schedule')} onClose={onClose}>
      <PagedList
        list={{ items: party.dues }}
        keyOf={(due) => due.day}
        renderItem={({ day, amount }) => (
          <ListRow
            title={format.day(day)}
            subtitle={format.weekday(day)}
            value={format.money(amount)}
            badge={day <= today ? dueMark(day, today, { t, format }) : null}
          />
        )}
      />
    </Sheet>
  );
}
