import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { viewsOf } from '@/src/rules/ledger';
import type { LedgerView } from '@/src/types/queries';
import type { LedgerSide } from '@/src/types/reports';

interface Props {
  side: LedgerSide;
  value: LedgerView;
  onChange: (view: LedgerView) => void;
}

export function ViewChips({ side, value, onChange }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const counts: Partial<Record<LedgerView, number>> = {
    all: side.count - side.archived,
    due: side.dueCount,
    archived: side.archived,
  };
  return (
    <ChipRow>
      {viewsOf(side).map((view) => (
        <Chip
          key={view}
          label={t(`ledger.views.${view}`, { amount: money(side.inCredit) })}
          count={counts[view]}
          selected={view === value}
          onPress={() => onChange(view)}
        />
      ))}
    </ChipRow>
  );
}
