import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { differenceRow } from '@/src/documents/reportWords';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { expectedInDrawer } from '@/src/rules/figures';
import type { Drawer } from '@/src/rules/report';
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

function Expectation({ closing, proposedFloat, figures }: Drawer) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = closing ?? { openingFloat: proposedFloat, putIn: 0, takenOut: 0 };
  const expected = expectedInDrawer(count, figures.cashChange);
  return (
    <>
      <View>
        <ValueRow strong tone="accent" label={t('reports.drawer.expected')} value={format.money(expected)} />
        <Text variant="caption">
          {t('reports.drawer.openedWith', { amount: format.money(count.openingFloat) })}
        </Text>
      </View>
      {closing && <ValueRow {...differenceRow(closing.counted - expected, { t, format })} />}
    </>
  );
}
