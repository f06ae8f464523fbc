import { View } from 'react-native';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { space, themedStyles } from '@/lib/theme';
import type { FigureTable } from '@/src/documents/figureTables';
import { useNav } from '@/src/hooks/navigation';
import type { DayRange } from '@/src/types/records';
import { Section } from './Section';

/** The room of a row's arrow, so that a total stands under its lines. */
const ARROW = 26;

/** A row with a figure opens the range's records behind it. */
export function FigureTables({ tables, range }: { tables: FigureTable[]; range: DayRange }) {
  const styles = useStyles();
  const nav = useNav();
  return tables.map(({ heading, rows, note }, place) => {
    const plain = [styles.plain, rows.some((row) => row.figure) && styles.underArrows];
    return (
      <Section key={place} heading={heading}>
        <Panel flush style={styles.panel}>
          {rows.map(({ figure, ...row }, line) =>
            figure ? (
              <ValueRow key={line} {...row} onPress={() => nav.push('FigureRecords', { figure, range })} />
            ) : (
              <View key={line} style={[plain, row.strong && styles.total]}>
                <ValueRow {...row} />
              </View>
            ),
          )}
          {note && (
            <Text variant="caption" style={styles.plain}>
              {note}
            </Text>
          )}
        </Panel>
      </Section>
    );
  });
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { paddingHorizontal: space.md, paddingVertical: space.xs },
  plain: { paddingVertical: space.sm },
  underArrows: { paddingRight: ARROW },
  total: { borderTopWidth: 1, borderColor: colors.line },
}));
