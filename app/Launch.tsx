import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { RepositoryContext } from '@/src/hooks/data';
import { CannotOpen } from '@/src/screen/setup/CannotOpen';
import { CrashBoundary } from './CrashBoundary';
import { Gate } from './Gate';
import { openShop, type Opening } from './openShop';

/** Opens the database, then shows the app or says why it cannot. */
export function Launch() {
  const [attempt, setAttempt] = useState({ afresh: false });
  const [opening, setOpening] = useState<Opening | null>(null);

  useEffect(() => {
    void openShop(attempt.afresh).then(setOpening).finally(hideSplash);
  }, [attempt]);

  function reopen(afresh: boolean) {
    // The browser's SQLite worker does not recover from a failed start.
    if (Platform.OS === 'web' && !afresh) return window.location.reload();
    setOpening(null);
    setAttempt({ afresh });
  }

  if (!opening) return null;
  if ('trouble' in opening) {
    return (
      <CannotOpen trouble={opening.trouble} onRetry={() => reopen(false)} onSetAside={() => reopen(true)} />
    );
  }
  return (
    <RepositoryContext value={opening.repository}>
      <CrashBoundary>
        <Gate />
      </CrashBoundary>
    </RepositoryContext>
  );
}
