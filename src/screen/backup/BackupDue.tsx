import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { dayOf } from '@/src/rules/days';
import { ExportFlow } from './ExportFlow';

/** Draws nothing unless a backup is due, and then exports one in a tap. */
export function BackupDue() {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useRead('backupStatus').data;
  if (!status?.remind || !status.unsavedSince) return null;
  return (
    <Panel>
      <Notice
        standing
        tone="amber"
        text={t('backup.unsavedSince', { day: format.day(dayOf(status.unsavedSince)) })}
      />
      <ExportFlow shareOnly />
    </Panel>
  );
}
