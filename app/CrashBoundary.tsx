import { Component, type ReactNode } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { i18n } from '@/lib/i18n';
import { Interruption } from '@/src/screen/setup/Interruption';

/** The cart lives in a store outside the screens, so starting them again keeps it. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Interruption
        icon="alert-circle-outline"
        title={i18n.t('shell.crashTitle')}
        body={i18n.t('shell.crashBody')}
      >
        <Button label={i18n.t('shell.backToShop')} onPress={() => this.setState({ crashed: false })} />
      </Interruption>
    );
  }
}
