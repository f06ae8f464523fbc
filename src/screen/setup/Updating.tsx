import { useTranslation } from '@/lib/i18n';
import { WorkProgress } from '@/src/screen/backup/WorkProgress';
import { Interruption } from './Interruption';

export function Updating({ percent }: { percent: number }) {
  const { t } = useTranslation();
  return (
    <Interruption icon="update" title={t('backup.updatingTitle')} body={t('backup.updatingBody')}>
      <WorkProgress label={t('backup.percentDone', { percent })} percent={percent} />
    </Interruption>
  );
}
