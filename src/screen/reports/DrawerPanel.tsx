import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space } from '@/lib/theme';
import { differenceBadge, expectedRow } from '@/src/documents/drawerTables';
import { figureRow } from '@/src/documents/figureTables';
import { dotted } from '@/src/documents/recordWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Overview } from '@/src/rules/report';
import type { Day } from '@/src/types/records';
import { OwnCashSheet } from './form/OwnCashSheet';

/** Before the first count nothing is expected, so it shows the range's change in cash. */
export function DrawerPanel({ overview: { drawer, figures }, today }: { overview: Overview; today: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [movingCash, setMovingCash] = useState(false);
  const { day, expected, counts } = drawer;
  const last = counts.at(-1);
  const verdict = last && differenceBadge(last, { t, format });
  const row =
    expected === null
      ? figureRow({ name: 'cashChange', amount: figures.cashChange }, figures, { t, format })
      : expectedRow(expected, day === today, { t, format });

  return (
    <Panel style={styles.panel}>
      <View>
        <ValueRow {...row} />
        {verdict && (
          <Text variant="caption" tone={verdict.tone}>
            {dotted(
              last.reason === 'dayBegan'
                ? t('reasons.dayBegan')
                : t('reports.drawer.lastCount', { moment: format.time(last) }),
              verdict.label,
            )}
          </Text>
        )}
      </View>
      <View style={layout.tiles}>
        <Button
          grow
          kind="secondary"
          label={t('reports.drawer.ownCash')}
          onPress={() => setMovingCash(true)}
        />
        <Button grow label={t('reports.drawer.title')} onPress={() => nav.push('EndOfDay', { day })} />
      </View>
      {movingCash && <OwnCashSheet onClose={() => setMovingCash(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm, padding: space.md, borderRadius: radius.tile } });
