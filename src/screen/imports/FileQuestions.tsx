import { useTranslation } from '@/lib/i18n';
import type { ImportFlow } from '@/src/hooks/useCsvImport';
import { DATE_ORDERS } from '@/src/rules/csv/dates';
import { LETTERS } from '@/src/rules/csv/file';
import { Question } from './Question';

/** How the file is written, where it cannot tell. */
export function FileQuestions({ flow: { file, choose, chooseLetters, chooseTab } }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  if (!file) return null;
  const { grids, grid, letters, choices, doubt } = file;
  return (
    <>
      {(!grids || letters !== undefined) && (
        <Question
          title={t('csv.letters')}
          text={grids ? null : t('csv.askLetters')}
          options={LETTERS.map((value) => ({ value, label: t(`csv.letterSets.${value}`) }))}
          value={letters}
          onChange={(value) => void chooseLetters(value)}
        />
      )}
      {grids && grids.length > 1 && (
        <Question
          title={t('csv.tabs')}
          text={grid ? null : t('csv.askTab')}
          options={grids.map(({ name }) => ({ value: name, label: name }))}
          value={grid?.name}
          onChange={chooseTab}
        />
      )}
      {(doubt?.ask === 'mark' || choices.mark) && (
        <Question
          title={t('csv.numbers')}
          text={doubt?.ask === 'mark' ? t('csv.askMark', { cell: doubt.doubt }) : null}
          options={[
            { value: ',' as const, label: t('csv.marks.comma') },
            { value: '.' as const, label: t('csv.marks.point') },
          ]}
          value={choices.mark}
          onChange={(mark) => choose({ mark })}
        />
      )}
      {(doubt?.ask === 'order' || choices.order) && (
        <Question
          title={t('csv.dates')}
          text={doubt?.ask === 'order' ? t('csv.askOrder', { cell: doubt.doubt }) : null}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`csv.orders.${value}`) }))}
          value={choices.order}
          onChange={(order) => choose({ order })}
        />
      )}
    </>
  );
}
