import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { FormField } from '@/components/molecules/FormField/FormField';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { LabelSetting } from '@/src/screen/finder/LabelSetting';
import { useLock } from '@/src/store/lock';
import { toast } from '@/src/store/toast';
import { EraseDialog } from './EraseDialog';
import { PinSheet, type PinTask } from './form/PinSheet';
import { ShopFields, useShopForm } from './form/ShopFields';
import { ShareErrors } from './ShareErrors';

export function ShopSettings() {
  const { t } = useTranslation();
  const navigation = useNav();
  const { control, handleSubmit, reset, getValues, formState } = useShopForm();
  const save = useWrite('saveSettings');
  const hasPin = useLock((state) => state.hasPin);
  const [pinTask, setPinTask] = useState<PinTask | null>(null);
  const [erasing, setErasing] = useState(false);
  useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (shop) => {
    if (!(await save.run(shop))) return;
    reset(getValues());
    toast(t('common.saved'));
  });

  return (
    <Page title={t('more.settings')} onBack={() => navigation.goBack()}>
      <Panel>
        <ShopFields
          control={control}
          currencyHint={t('more.currencyHint')}
          onLanguage={(language) => void save.run({ language })}
        />
        <FormField
          multiline
          control={control}
          name="shopDetails"
          label={t('more.details')}
          hint={t('more.detailsHint')}
        />
        <Notice text={save.error} />
        <Button label={t('common.save')} busy={save.pending} onPress={submit} />
      </Panel>
      <LabelSetting />
      <Heading>{t('more.pin')}</Heading>
      <Panel flush>
        <ListRow
          chevron
          icon="lock-outline"
          title={t(hasPin ? 'more.changePin' : 'more.setPin')}
          subtitle={t('more.pinHint')}
          onPress={() => setPinTask(hasPin ? 'changePin' : 'setPin')}
        />
        {hasPin && (
          <ListRow
            chevron
            icon="lock-open-variant-outline"
            title={t('more.removePin')}
            onPress={() => setPinTask('removePin')}
          />
        )}
      </Panel>
      <Heading>{t('more.help')}</Heading>
      <ShareErrors />
      <Heading>{t('more.data')}</Heading>
      <Button kind="danger" icon="delete-outline" label={t('more.erase')} onPress={() => setErasing(true)} />
      {pinTask && <PinSheet task={pinTask} onClose={() => setPinTask(null)} />}
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Page>
  );
}
