import { Button } from '@/components/atom/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { errorReport } from '@/src/hooks/errorLog';
import { useShare } from '@/src/hooks/useShare';
import { toast } from '@/src/store/toast';

/** As text, which needs no room on the disk and which the owner can read before sending. */
export function ShareErrors() {
  const { t } = useTranslation();
  const sharing = useShare();

  function share() {
    const report = errorReport();
    if (report) void sharing.text(report);
    else toast(t('more.noErrors'));
  }

  return (
    <>
      <Button kind="secondary" icon="share-variant-outline" label={t('more.shareErrors')} onPress={share} />
      <Text variant="caption">{t('more.errorsHint')}</Text>
    </>
  );
}
