import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Field } from '@/components/molecules/Field/Field';
import { useTranslation } from '@/lib/i18n';
import { usePinCheck } from '@/src/hooks/pin';
import { EraseDialog } from '@/src/screen/more/EraseDialog';
import { pinInput } from '@/src/screen/more/form/pinInput';
import { useLock } from '@/src/store/lock';
import { Interruption } from './Interruption';
import { UnreadablePin } from './UnreadablePin';

/** Android's Back would otherwise reach the sheets and screens under the lock. */
function leaveAppOnBack() {
  if (Platform.OS === 'web') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => listener.remove();
}

export function Unlock() {
  useEffect(leaveAppOnBack, []);
  return useLock((state) => state.unreadable) ? <UnreadablePin /> : <PinEntry />;
}

function PinEntry() {
  const { t } = useTranslation();
  const { check, waiting, error } = usePinCheck();
  const [pin, setPin] = useState('');
  const [erasing, setErasing] = useState(false);

  async function submit() {
    if (pin === '') return;
    setPin('');
    if (await check(pin)) useLock.setState({ locked: false });
  }

  return (
    <Interruption icon="lock-outline" title={t('more.enterPin')}>
      <Field
        {...pinInput}
        autoFocus
        label={t('more.pin')}
        value={pin}
        error={error}
        submitBehavior="submit"
        onChangeText={setPin}
        onSubmitEditing={submit}
      />
      <Button large label={t('more.unlock')} disabled={waiting} onPress={submit} />
      <Button kind="text" label={t('more.forgotPin')} onPress={() => setErasing(true)} />
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Interruption>
  );
}
