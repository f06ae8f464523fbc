import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { useTranslation } from '@/lib/i18n';
import { differenceRow } from '@/src/documents/reportWords';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { differenceOf, type Drawer } from '@/src/rules/drawer';
import type { Day } from '@/src/types/records';

export function DrawerPanel({ day }: { day: Day }) {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Panel>
      <Loaded query={useRead('drawer', day)}>{(drawer) => <Expectation {...drawer} />}</Loaded>
      <Button
        icon="cash-register"
        label={t('reports.drawer.open')}
        onPress={() => nav.push('EndOfDay', { day })}
      />
    </Panel>
  );
}

function Expectation({ expected, counts, figures }: Drawer) {
  const { t } = useTranslation();
  const format = useFormat();
  const last = counts.at(-1);
  const difference = last ? differenceOf(last) : null;
  const label = t(expected === null ? 'reports.figures.cashChange' : 'reports.drawer.expected');
  return (
    <>
      <ValueRow strong tone="accent" label={label} value={format.money(expected ?? figures.cashChange)} />
      {difference !== null && <ValueRow {...differenceRow(difference, { t, format })} />}
    </>
  );
}
