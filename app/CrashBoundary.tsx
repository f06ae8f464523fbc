import { Component, type ReactNode } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { useTranslation } from '@/lib/i18n';
import { logError } from '@/src/hooks/errorLog';
import { useLockAfterAbsence } from '@/src/hooks/pin';
import { ShareErrors } from '@/src/screen/more/ShareErrors';
import { Interruption } from '@/src/screen/setup/Interruption';
import { ToastHost } from './ToastHost';

function Crashed({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  useLockAfterAbsence();
  return (
    <ToastHost>
      <Interruption icon="alert-circle-outline" title={t('shell.crashTitle')} body={t('shell.crashBody')}>
        <Button label={t('shell.backToShop')} onPress={onBack} />
        <ShareErrors />
      </Interruption>
    </ToastHost>
  );
}

/** The cart lives in a store outside the screens, so starting them again keeps it. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    logError('screen', error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onBack={() => this.setState({ crashed: false })} />;
  }
}
