import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { expectedInDrawer } from '@/src/rules/figures';
import type { Day } from '@/src/types/records';

export function DrawerTile({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const nav = useNav();
  const { data } = useRead('drawer', day);
  const count = data?.closing ?? { openingFloat: data?.proposedFloat ?? 0, putIn: 0, takenOut: 0 };
  return (
    <StatTile
      tone="accent"
      label={t('reports.drawer.expected')}
      value={data ? money(expectedInDrawer(count, data.figures.cashChange)) : '…'}
      onPress={() => nav.push('EndOfDay', { day })}
    />
  );
}
