import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useCsvImport, type Reviewed } from '@/src/hooks/useCsvImport';
import { LETTERS } from '@/src/rules/csv/sheet';
import { Refusal } from '@/src/rules/refusal';
import { toast } from '@/src/store/toast';
import { ColumnMatcher } from './ColumnMatcher';
import { ImportCounts, ImportedRows } from './ImportReview';
import { Question } from './Question';

export function ImportScreen() {
  const target = useParams('Import');
  const nav = useNav();
  const { t } = useTranslation();
  const flow = useCsvImport(target);
  const { file, preview, choices, failure, saving } = flow;
  const ready = preview?.ask === null ? preview : null;
  const rowCount = ready ? ready.added + ready.updated : 0;

  async function save(rows: Reviewed) {
    const saved = await flow.save(rows);
    if (!saved) return;
    toast(t('transfer.saved', { added: saved.added, updated: saved.updated }));
    if (nav.isFocused()) nav.goBack();
  }

  function failureText() {
    if (!(failure instanceof Refusal)) return failure ? t('transfer.readFailed') : null;
    return failure.problem === 'brokenQuote'
      ? t('transfer.strayQuote', { line: failure.subject })
      : problemText(failure);
  }

  const footer = ready ? (
    <>
      <Notice text={flow.saveError} />
      {/* On the web the bar takes the whole height of its parent. */}
      {saving && (
        <View>
          <ProgressBar progress={flow.progress} aria-label={t('transfer.saving')} />
        </View>
      )}
      <Button
        label={saving ? t('transfer.saving') : t('transfer.save', { rows: rowCount })}
        onPress={() => void save(ready)}
        busy={saving}
        disabled={rowCount === 0}
      />
    </>
  ) : undefined;

  return (
    <Page
      title={t(`transfer.title.${target.kind === 'products' ? target.kind : target.type}`)}
      onBack={nav.goBack}
      footer={footer}
    >
      <Panel>
        <Text>{file?.name ?? t(`transfer.intro.${target.kind}`)}</Text>
        {!file && <Text tone="muted">{t('transfer.excel')}</Text>}
        <Button
          label={t(file ? 'transfer.chooseOther' : 'transfer.choose')}
          icon="file-delimited-outline"
          kind={file ? 'secondary' : 'primary'}
          onPress={() => void flow.pick()}
          disabled={saving}
        />
      </Panel>
      <Notice text={failureText()} />
      {file && (!file.sheet || file.letters !== undefined) && (
        <Question
          title={t('transfer.letters')}
          text={file.sheet ? null : t('transfer.askLetters')}
          options={LETTERS.map((value) => ({ value, label: t(`transfer.letterSets.${value}`) }))}
          value={file.letters}
          onChange={(letters) => void flow.chooseLetters(letters)}
        />
      )}
      {(preview?.ask === 'mark' || choices.mark !== undefined) && (
        <Question
          title={t('transfer.numbers')}
          text={preview?.ask === 'mark' ? t('transfer.askMark', { cell: preview.doubt }) : null}
          options={[
            { value: ',' as const, label: t('transfer.marks.comma') },
            { value: '.' as const, label: t('transfer.marks.point') },
          ]}
          value={choices.mark}
          onChange={(mark) => flow.choose({ mark })}
        />
      )}
      {flow.reading && <Text tone="muted">{t('transfer.reading')}</Text>}
      {ready && <ImportCounts review={ready} />}
      {file?.sheet && (
        <ColumnMatcher
          kind={target.kind}
          sheet={file.sheet}
          columns={choices.columns ?? file.sheet.columns}
          missing={preview?.ask === 'columns' ? preview.missing : []}
          onChange={(columns) => flow.choose({ columns })}
        />
      )}
      {ready && <ImportedRows review={ready} />}
    </Page>
  );
}
