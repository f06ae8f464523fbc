import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useCsvImport } from '@/src/hooks/useCsvImport';
import { Refusal } from '@/src/rules/refusal';
import { WorkProgress } from '../backup/WorkProgress';
import { ColumnMatcher } from './ColumnMatcher';
import { FileQuestions } from './FileQuestions';
import { ImportCounts, ImportedRows } from './ImportReview';

export function ImportScreen() {
  const target = useParams('Import');
  const nav = useNav();
  const { t } = useTranslation();
  const flow = useCsvImport(target, () => nav.isFocused() && nav.goBack());
  const { file, failure, saving, percent } = flow;
  const { grid, choices, doubt, ready } = file ?? {};

  function failureText() {
    if (!(failure instanceof Refusal)) return failure ? t('csv.readFailed') : null;
    const { problem, subject: line } = failure;
    return line ? `${t('csv.line', { line })}: ${problemText(problem)}` : problemText(problem);
  }

  const rows = ready ? ready.plan.added.length + ready.plan.updated.length : 0;
  const committing = saving && percent === 100;
  // Import keeps its place while it works, so a second tap does not land on Cancel.
  const footer = (
    <>
      <WorkProgress
        label={t(saving ? 'csv.saving' : 'csv.reading')}
        percent={percent}
        onCancel={committing ? undefined : flow.cancel}
      />
      <Notice text={flow.saveError} />
      {ready && (
        <Button
          label={rows > 0 ? t('csv.save', { rows }) : t('csv.nothingToSave')}
          onPress={() => void flow.save(ready.rows)}
          busy={saving}
          disabled={rows === 0}
        />
      )}
    </>
  );

  return (
    <Page
      title={t(`csv.title.${target.kind === 'products' ? target.kind : target.type}`)}
      onBack={nav.goBack}
      footer={ready || percent !== null ? footer : undefined}
    >
      <Panel>
        <Text>{file?.source.name ?? t(`csv.intro.${target.kind}`)}</Text>
        {!file && <Text tone="muted">{t('csv.beforeSaving')}</Text>}
        <Button
          label={t(file ? 'csv.chooseOther' : 'csv.choose')}
          icon="file-delimited-outline"
          kind={file ? 'secondary' : 'primary'}
          onPress={() => void flow.pick()}
          disabled={saving}
        />
      </Panel>
      <Notice text={failureText()} />
      {!saving && <FileQuestions flow={flow} />}
      {ready && <ImportCounts plan={ready.plan} />}
      {grid && !saving && (
        <ColumnMatcher
          kind={target.kind}
          grid={grid}
          columns={choices?.columns ?? grid.columns}
          missing={doubt?.ask === 'columns' ? doubt.missing : []}
          onChange={(columns) => flow.choose({ columns })}
        />
      )}
      {ready && !saving && <ImportedRows plan={ready.plan} />}
    </Page>
  );
}
