import { Button } from '@/components/atom/Button/Button';
import { useTranslation } from '@/lib/i18n';
import { useRestore } from '@/src/hooks/useRestore';
import { RestoreSteps } from './RestoreSteps';

/** Needs neither settings nor a navigator, so that the first run and a damaged shop can offer it too. */
export function RestoreFlow({ main }: { main?: boolean }) {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <>
      <Button
        label={t('backup.restore')}
        kind={main ? 'primary' : 'secondary'}
        icon="file-restore-outline"
        onPress={restore.fromFile}
      />
      <RestoreSteps restore={restore} />
    </>
  );
}
