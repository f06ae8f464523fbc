import { useEffect } from 'react';
import { newId } from '@/apis/platform/crypto';
import { i18n } from '@/lib/i18n';
import { emptyCart } from '@/src/rules/cart';
import type { Repository } from '@/src/service/repository';
import { inTurn, restoreCarts, useCarts } from '@/src/store/cart';
import { resetTill } from '@/src/store/till';
import { toast } from '@/src/store/toast';
import { useRepository } from './data';

/** One write at a time; changes made meanwhile go out together in the next. */
function storeOnChange(repository: Repository) {
  let writing = false;
  let outdated = false;

  async function write() {
    writing = true;
    while (outdated) {
      outdated = false;
      const { open, parked } = useCarts.getState();
      await repository.saveCarts({ open, parked }).catch(() => toast(i18n.t('sell.notKept')));
    }
    writing = false;
  }

  return useCarts.subscribe((now, before) => {
    // The stored cart has its sale's id, so `loadCarts` drops it once that sale is saved.
    const sold = now.finished?.cart.id === before.open.id;
    if ((sold || now.open === before.open) && now.parked === before.parked) return;
    outdated = true;
    if (!writing) void write();
  });
}

/** Keeps the open and parked carts in the database. True once the stored ones are back. */
export function useStoredCarts(): boolean {
  const repository = useRepository();

  useEffect(() => {
    let mounted = true;
    let stop: (() => void) | undefined;
    resetTill();
    useCarts.setState({ restored: false });
    const restoring = repository
      .loadCarts()
      .catch(() => ({ open: null, parked: [] }))
      .then(({ open, parked }) => {
        if (!mounted) return;
        restoreCarts({ open: open ?? emptyCart(newId()), parked });
        stop = storeOnChange(repository);
      });
    // A tap or scan that comes sooner waits, and joins the stored cart.
    void inTurn(() => restoring);
    return () => {
      mounted = false;
      stop?.();
    };
  }, [repository]);

  return useCarts((state) => state.restored);
}
