import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import type { Reviewed } from '@/src/hooks/useCsvImport';
import { useFormat } from '@/src/hooks/useFormat';
import type { RowProblem } from '@/src/rules/csv/preview';
import { LIMITS } from '@/src/rules/limits';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export function ImportCounts({ review }: { review: Reviewed }) {
  const { t } = useTranslation();
  const leftOut = review.problems.length;
  return (
    <Panel>
      <View>
        <ValueRow label={t('transfer.added')} value={String(review.added)} />
        <ValueRow label={t('transfer.updated')} value={String(review.updated)} />
        <ValueRow
          label={t('transfer.leftOut')}
          value={String(leftOut)}
          tone={leftOut > 0 ? 'red' : undefined}
        />
      </View>
      {review.updated > 0 && <Text tone="muted">{t(`transfer.kept.${review.kind}`)}</Text>}
    </Panel>
  );
}

interface SectionProps<Row> {
  title: string;
  rows: Row[];
  children: (row: Row) => ReactNode;
}

function RowSection<Row extends { line: number }>({ title, rows, children }: SectionProps<Row>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <Panel flush>
        {rows.slice(0, count).map((row) => (
          <View key={row.line}>{children(row)}</View>
        ))}
      </Panel>
      {rows.length > count && (
        <Button
          label={t('transfer.showMore', { left: rows.length - count })}
          kind="secondary"
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
    </>
  );
}

function ProblemLine({ line, name, problem, cell }: RowProblem) {
  const { t } = useTranslation();
  const reason = problem === 'badCount' ? t('transfer.wholeQuantity') : problemText(problem);
  return (
    <View style={styles.problem}>
      <Text numberOfLines={1}>{dotted(t('transfer.line', { line }), name)}</Text>
      <Text tone="red">{cell ? `${reason} (${cell.slice(0, LIMITS.name)})` : reason}</Text>
    </View>
  );
}

export function ImportedRows({ review }: { review: Reviewed }) {
  const { t } = useTranslation();
  const { money, qty } = useFormat();
  return (
    <>
      <RowSection title={t('transfer.problemRows')} rows={review.problems}>
        {(problem) => <ProblemLine {...problem} />}
      </RowSection>
      {review.kind === 'products' ? (
        <RowSection title={t('transfer.readRows')} rows={review.rows}>
          {({ fresh: { name, codes, category, salePrice, costPrice, tracked, startingQuantity, unit } }) => (
            <ListRow
              title={name}
              subtitle={dotted(tracked && qty(startingQuantity ?? 0, unit), ...codes, category)}
              value={money(salePrice)}
              caption={
                typeof costPrice === 'number' ? t('transfer.cost', { amount: money(costPrice) }) : null
              }
            />
          )}
        </RowSection>
      ) : (
        <RowSection title={t('transfer.readRows')} rows={review.rows}>
          {({ name, phone, type, opening }) => (
            <ListRow
              title={name}
              subtitle={phone}
              value={money(Math.abs(opening))}
              caption={opening === 0 ? null : t(opening < 0 ? 'transfer.inCredit' : `transfer.owed.${type}`)}
            />
          )}
        </RowSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: space.lg, paddingVertical: space.md } });
