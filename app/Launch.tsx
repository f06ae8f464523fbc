import { useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '@/lib/theme';
import { RepositoryContext } from '@/src/hooks/data';
import { KeeperContext } from '@/src/hooks/useKeeper';
import { useUpkeep } from '@/src/hooks/useUpkeep';
import { percentOf } from '@/src/rules/money';
import { Updating } from '@/src/screen/setup/Updating';
import { useShopState } from '@/src/store/shop';
import { CrashBoundary } from './CrashBoundary';
import { Gate } from './Gate';
import { keeper, openShop } from './openShop';

/** Opens the database while the fonts load, upgrading it if it must, and then shows the app. */
export function Launch() {
  const client = useQueryClient();
  const turn = useShopState((state) => state.turn);
  const [opened, setOpened] = useState(false);
  const [upgraded, setUpgraded] = useState<number | null>(null);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const showing = (fontsLoaded || Boolean(fontError)) && (opened || upgraded !== null);
  useUpkeep(keeper);

  useEffect(() => {
    void openShop(client, (done, total) => setUpgraded(percentOf(done, total) ?? 0)).then(() =>
      setOpened(true),
    );
  }, [client]);
  useEffect(() => {
    if (showing) hideSplash();
  }, [showing]);

  if (!showing) return null;
  if (!opened) return <Updating percent={upgraded ?? 0} />;
  return (
    <KeeperContext value={keeper}>
      <RepositoryContext value={keeper.repository}>
        <CrashBoundary key={turn}>
          <Gate />
        </CrashBoundary>
      </RepositoryContext>
    </KeeperContext>
  );
}
