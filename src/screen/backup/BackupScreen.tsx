import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { DailyBackup } from './DailyBackup';
import { ExportFlow } from './ExportFlow';
import { RestoreFlow } from './RestoreFlow';
import { SafetyCopies } from './SafetyCopies';
import { useUnsaved } from './useUnsaved';

export function BackupScreen() {
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const status = useRead('backupStatus');
  const unsaved = useUnsaved();
  return (
    <Page title={t('backup.title')} onBack={nav.goBack}>
      <Heading>{t('backup.backUp')}</Heading>
      <Panel>
        <Text tone="muted">{t('backup.why')}</Text>
        <Loaded query={status}>
          {({ savedAt }) => (
            <ValueRow label={t('backup.last')} value={savedAt ? format.moment(savedAt) : t('backup.never')} />
          )}
        </Loaded>
        <Notice quiet tone={unsaved.due ? 'amber' : 'blue'} text={unsaved.text} />
        <ExportFlow />
      </Panel>
      <DailyBackup />
      <Heading>{t('backup.restoreHeading')}</Heading>
      <Panel>
        <Text tone="muted">{t('backup.restoreHint')}</Text>
        <RestoreFlow />
      </Panel>
      <SafetyCopies />
    </Page>
  );
}
