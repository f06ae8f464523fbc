import { useState } from 'react';
import { useTranslation } from '@/lib/i18n';

/** Runs a share, and closes its sheet unless the share failed. */
export function useSharing(onDone: () => void) {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  return {
    busy: state === 'busy',
    error: state === 'failed' ? t('ledger.shareFailed') : null,
    run: (share: () => Promise<void>) => {
      setState('busy');
      share().then(onDone, () => setState('failed'));
    },
  };
}
