import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { fieldsOf, type Columns, type ImportKind } from '@/src/rules/csv/header';
import type { Unsettled } from '@/src/rules/csv/preview';
import type { Grid } from '@/src/rules/csv/grid';
import type { CsvField } from '@/src/rules/csv/words';
import { PARTY_TYPES } from '@/src/types/records';
import { Question } from './Question';

interface Props {
  kind: ImportKind;
  grid: Grid;
  columns: Columns;
  missing: Unsettled[];
  onChange: (columns: Columns) => void;
}

const SAMPLE_ROWS = 3;
const DIRECTIONS = ['owed', 'inCredit'] as const;

const unreadColumns = ({ titles, columns, rows }: Grid) =>
  [...titles.keys()].filter(
    (column) => !Object.values(columns).includes(column) && rows.some(({ cells }) => cells[column]),
  );

function DirectionQuestions({ columns, missing, onChange }: Pick<Props, 'columns' | 'missing' | 'onChange'>) {
  const { t } = useTranslation();
  const { reversed = {} } = columns;
  return PARTY_TYPES.filter((type) => type in reversed || missing.includes(type)).map((type) => {
    const answer = reversed[type] ? 'owed' : 'inCredit';
    return (
      <Question
        key={type}
        title={t(`csv.direction.${type}.title`)}
        text={type in reversed ? null : t(`csv.direction.${type}.ask`)}
        options={DIRECTIONS.map((value) => ({ value, label: t(`csv.direction.${type}.${value}`) }))}
        value={type in reversed ? answer : undefined}
        onChange={(value) => onChange({ ...columns, reversed: { ...reversed, [type]: value === 'owed' } })}
      />
    );
  });
}

export function ColumnMatcher({ kind, grid, columns, missing, onChange }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<CsvField | null>(null);
  const [opened, setOpened] = useState(false);
  const [showAll, setShowAll] = useState(false);

  const fields = fieldsOf(kind);
  const asked = fields.filter((field) => missing.includes(field));
  const shown = fields.filter((field) => showAll || columns[field] !== undefined || missing.includes(field));
  const labelOf = (field: CsvField) => t(`csv.fields.${field}`);
  const titleOf = (column: number | null = null) =>
    column === null ? t('csv.noColumn') : grid.titles[column] || t('csv.column', { number: column + 1 });
  const sampleOf = (column: number) =>
    grid.rows
      .slice(0, SAMPLE_ROWS)
      .map((row) => row.cells[column])
      .filter(Boolean)
      .join(' · ');

  /** Drops the answers on direction, which were about the columns as they stood. */
  function pick(column: number | null) {
    const kept = fields.filter((field) => column === null || columns[field] !== column);
    const others = Object.fromEntries(kept.map((field) => [field, columns[field]]));
    if (picking) onChange({ ...others, [picking]: column });
    setPicking(null);
  }

  // Columns that the file settles by itself are folded away, so that the rows come into view.
  if (!opened && missing.length === 0 && columns === grid.columns) {
    const titles = unreadColumns(grid).map(titleOf).join(', ');
    return (
      <Panel flush>
        <ListRow
          chevron
          title={t('csv.columns')}
          subtitle={titles ? t('csv.notRead', { titles }) : t('csv.allRead')}
          onPress={() => setOpened(true)}
        />
      </Panel>
    );
  }

  return (
    <>
      <DirectionQuestions columns={columns} missing={missing} onChange={onChange} />
      <Heading>{t('csv.columns')}</Heading>
      {asked.length > 0 && (
        <Notice tone="amber" text={t('csv.askColumns', { fields: asked.map(labelOf).join(', ') })} />
      )}
      <Panel>
        <View>
          {shown.map((field) => (
            <ValueRow
              key={field}
              label={labelOf(field)}
              {...(asked.includes(field)
                ? { value: t('csv.pickColumn'), tone: 'accent' }
                : {
                    value: titleOf(columns[field]),
                    tone: typeof columns[field] === 'number' ? undefined : 'muted',
                  })}
              onPress={() => setPicking(field)}
            />
          ))}
          {shown.length < fields.length && (
            <Button label={t('csv.otherColumns')} kind="text" onPress={() => setShowAll(true)} />
          )}
        </View>
      </Panel>
      <Sheet
        visible={picking !== null}
        title={picking ? labelOf(picking) : ''}
        onClose={() => setPicking(null)}
      >
        {grid.titles.map((_, column) => (
          <ListRow
            key={column}
            title={titleOf(column)}
            subtitle={sampleOf(column)}
            onPress={() => pick(column)}
          />
        ))}
        <ListRow title={titleOf(null)} onPress={() => pick(null)} />
      </Sheet>
    </>
  );
}
