import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openCart, useCarts } from '@/src/store/cart';
import { useRepository } from './data';
import { keys } from './data/keys';
import { useNav } from './navigation';

const QUIET_MS = 60_000;

/** Best sellers are ranked after a quiet minute, or on leaving the tab, so that tiles never move during a sale. */
export function useQuietRanking(): void {
  const repository = useRepository();
  const client = useQueryClient();
  const navigation = useNav();

  useEffect(() => {
    let outdated = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function rank() {
      outdated = false;
      repository.rankBestSellers().then(
        () => client.invalidateQueries({ queryKey: keys.list('pickProducts') }),
        // The earlier order stays, which loses nothing.
        () => undefined,
      );
    }

    function wait() {
      clearTimeout(timer);
      if (outdated && openCart().lines.length === 0) timer = setTimeout(() => outdated && rank(), QUIET_MS);
    }

    wait();
    const stops = [
      navigation.addListener('blur', () => outdated && rank()),
      useCarts.subscribe(({ finished }, before) => {
        if (finished && finished !== before.finished) outdated = true;
        wait();
      }),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [client, navigation, repository]);
}
