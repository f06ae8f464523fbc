import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { useTranslation } from '@/lib/i18n';
import type { ImportPlan } from '@/src/rules/csv/plan';
import { PartyOutcome, ProblemOutcome, ProductOutcome } from './RowOutcome';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;
const OUTCOMES = ['updated', 'added', 'unchanged'] as const;

export function ImportCounts({ plan: { added, updated, unchanged, problems } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <View>
        <ValueRow label={t('csv.added')} value={String(added.length)} />
        <ValueRow label={t('csv.updated')} value={String(updated.length)} />
        {unchanged.length > 0 && <ValueRow label={t('csv.unchanged')} value={String(unchanged.length)} />}
        <ValueRow
          label={t('csv.leftOut')}
          value={String(problems.length)}
          tone={problems.length > 0 ? 'red' : undefined}
        />
      </View>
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
          label={t('csv.showMore', { left: rows.length - count })}
          kind="secondary"
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
    </>
  );
}

export function ImportedRows({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  return (
    <>
      <RowSection title={t('csv.rows.problems')} rows={plan.problems}>
        {(problem) => <ProblemOutcome {...problem} />}
      </RowSection>
      {OUTCOMES.map((outcome) =>
        plan.kind === 'products' ? (
          <RowSection key={outcome} title={t(`csv.rows.${outcome}`)} rows={plan[outcome]}>
            {(row) => <ProductOutcome {...row} />}
          </RowSection>
        ) : (
          <RowSection key={outcome} title={t(`csv.rows.${outcome}`)} rows={plan[outcome]}>
            {(row) => <PartyOutcome {...row} />}
          </RowSection>
        ),
      )}
    </>
  );
}
