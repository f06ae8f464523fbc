import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet as BottomSheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { fieldsOf, type Columns, type ImportKind, type Sheet } from '@/src/rules/csv/sheet';
import type { CsvField } from '@/src/rules/csv/words';

interface Props {
  kind: ImportKind;
  sheet: Sheet;
  columns: Columns;
  missing: CsvField[];
  onChange: (columns: Columns) => void;
}

const SAMPLE_ROWS = 3;

export function ColumnMatcher({ kind, sheet, columns, missing, onChange }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<CsvField | null>(null);
  const [showAll, setShowAll] = useState(false);

  const fields = fieldsOf(kind);
  const shown = fields.filter((field) => showAll || columns[field] !== undefined || missing.includes(field));
  const labelOf = (field: CsvField) => t(`transfer.fields.${field}`);
  const titleOf = (column: number | undefined) =>
    column === undefined
      ? t('transfer.noColumn')
      : sheet.titles[column] || t('transfer.column', { number: column + 1 });
  const sampleOf = (column: number) =>
    sheet.rows
      .slice(0, SAMPLE_ROWS)
      .map((row) => row.cells[column])
      .filter(Boolean)
      .join(' · ');

  function pick(column: number | undefined) {
    const others = Object.entries(columns).filter(([, taken]) => taken !== column);
    if (picking) onChange({ ...Object.fromEntries(others), [picking]: column });
    setPicking(null);
  }

  return (
    <>
      <Heading>{t('transfer.columns')}</Heading>
      {missing.length > 0 && (
        <Notice tone="amber" text={t('transfer.askColumns', { fields: missing.map(labelOf).join(', ') })} />
      )}
      <Panel>
        <View>
          {shown.map((field) => (
            <ValueRow
              key={field}
              label={labelOf(field)}
              value={titleOf(columns[field])}
              tone={columns[field] === undefined ? 'muted' : undefined}
              onPress={() => setPicking(field)}
            />
          ))}
          {shown.length < fields.length && (
            <Button label={t('transfer.otherColumns')} kind="text" onPress={() => setShowAll(true)} />
          )}
        </View>
      </Panel>
      <BottomSheet
        visible={picking !== null}
        title={picking ? labelOf(picking) : ''}
        onClose={() => setPicking(null)}
      >
        {sheet.titles.map((_, column) => (
          <ListRow
            key={column}
            title={titleOf(column)}
            subtitle={sampleOf(column)}
            onPress={() => pick(column)}
          />
        ))}
        <ListRow title={titleOf(undefined)} onPress={() => pick(undefined)} />
      </BottomSheet>
    </>
  );
}
