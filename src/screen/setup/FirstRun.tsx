import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { RestoreFlow } from '@/src/screen/backup/RestoreFlow';
import { ShopFields, useShopForm } from '@/src/screen/more/form/ShopFields';
import { Interruption } from './Interruption';

export function FirstRun() {
  const { t, i18n } = useTranslation();
  const { language } = useFormat();
  const { control, handleSubmit } = useShopForm();
  const save = useWrite('saveSettings');
  return (
    <Interruption icon="storefront-outline" title={t('shell.welcome')} body={t('shell.promise')}>
      <Panel>
        <ShopFields control={control} onLanguage={(chosen) => void i18n.changeLanguage(chosen)} />
      </Panel>
      <Notice text={save.error} />
      <Button
        large
        label={t('shell.start')}
        busy={save.pending}
        onPress={handleSubmit((shop) => save.run({ ...shop, language }))}
      />
      <Text variant="second" tone="muted" align="center">
        {t('shell.haveBackup')}
      </Text>
      <RestoreFlow />
    </Interruption>
  );
}
