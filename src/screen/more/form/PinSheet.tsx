import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { logError } from '@/src/hooks/errorLog';
import { savePin, usePinCheck } from '@/src/hooks/pin';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import * as schemas from '@/src/rules/schemas';
import { toast } from '@/src/store/toast';
import { pinInput } from './pinInput';

export type PinTask = 'setPin' | 'changePin' | 'removePin';

interface Props {
  task: PinTask;
  onClose: () => void;
}

export function PinSheet({ task, onClose }: Props) {
  const { t } = useTranslation();
  const current = usePinCheck();
  const needsOld = task !== 'setPin';
  const needsNew = task !== 'removePin';
  const schema = z
    .object({
      old: needsOld ? schemas.pin : z.string(),
      pin: needsNew ? schemas.pin : z.string(),
      again: z.string(),
    })
    .refine(({ pin, again }) => pin === again, { path: ['again'], ...schemas.says('pinsDiffer') });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { old: '', pin: '', again: '' },
  });

  const submit = handleSubmit(async ({ old, pin }) => {
    if (needsOld && !(await current.check(old))) return;
    await savePin(needsNew ? pin : null).then(
      () => {
        toast(t(needsNew ? 'more.pinSaved' : 'more.pinRemoved'));
        onClose();
      },
      (error: unknown) => {
        logError('savePin', error);
        setError('root', { message: t('common.saveFailed') });
      },
    );
  });

  return (
    <Sheet visible title={t(`more.${task}`)} onClose={askingFirst(formState.isDirty, onClose)}>
      {needsOld && (
        <FormField
          {...pinInput}
          control={control}
          name="old"
          label={t('more.oldPin')}
          error={current.error}
        />
      )}
      {needsNew && (
        <>
          <FormField
            {...pinInput}
            control={control}
            name="pin"
            label={t('more.newPin')}
            hint={t('problems.badPin')}
          />
          <FormField {...pinInput} control={control} name="again" label={t('more.repeatPin')} />
          <Notice tone="amber" text={t('more.pinWarning')} />
          {Platform.OS === 'android' && <Text variant="caption">{t('more.pinStopsScreenshots')}</Text>}
        </>
      )}
      <Notice text={formState.errors.root?.message} />
      <Button
        label={t(needsNew ? 'common.save' : 'more.removePin')}
        busy={formState.isSubmitting}
        disabled={current.waiting}
        onPress={submit}
      />
    </Sheet>
  );
}
