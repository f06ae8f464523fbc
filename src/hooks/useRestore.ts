import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { i18n, problemText } from '@/lib/i18n';
import { percentOf } from '@/src/rules/money';
import { useCarts } from '@/src/store/cart';
import { toast } from '@/src/store/toast';
import type { PreparedRestore, Watch } from '@/src/types/safety';
import { useRepository } from './data';
import { keys } from './data/keys';
import { fileFailure } from './useBackup';
import { useDevice } from './useDevice';
import { useKeeper, useShowOpenShop } from './useKeeper';

export const useSafetyCopies = () =>
  useQuery({ queryKey: keys.safety('copies'), queryFn: useKeeper().listCopies, gcTime: 0 });

/** A file or a safety copy on its way back: checked, offered, then swapped in. Leaving the screen cancels it. */
export function useRestore() {
  const keeper = useKeeper();
  const repository = useRepository();
  const client = useQueryClient();
  const { pickFile } = useDevice();
  const showOpenShop = useShowOpenShop();
  const attempt = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [offer, setOffer] = useState<PreparedRestore | null>(null);
  const [checkError, setCheckError] = useState<string | null>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const swap = useMutation({
    async mutationFn({ confirm, summary }: PreparedRestore) {
      const { restored, open, parked } = useCarts.getState();
      const interrupted = restored && keeper.trouble() !== null;
      await confirm();
      // The customer whose sale met the damage is still at the counter.
      if (interrupted) await repository.saveCarts({ open, parked }).catch(() => undefined);
      await showOpenShop();
      toast(i18n.t('backup.restored', { shop: summary.shopName }));
    },
  });

  function cancel() {
    attempt.current?.abort();
    attempt.current = null;
    setPercent(null);
    setOffer(null);
  }

  async function check(prepare: (watch: Watch) => Promise<PreparedRestore | null>) {
    if (attempt.current) return;
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setCheckError(null);
    swap.reset();
    const prepared = await prepare({
      signal,
      progress: (done, total) => signal.aborted || setPercent(percentOf(done, total) ?? 0),
    }).catch((cause: unknown) => setCheckError(fileFailure(cause, 'unreadable')));
    void client.invalidateQueries({ queryKey: keys.safety() });
    if (signal.aborted) return prepared?.discard();
    if (!prepared) return cancel();
    signal.addEventListener('abort', prepared.discard);
    setPercent(null);
    setOffer(prepared);
  }

  return {
    summary: offer?.summary ?? null,
    percent,
    checkError,
    pending: swap.isPending,
    swapError: swap.error && problemText(swap.error),
    fromFile: () =>
      check(async (watch) => {
        const source = await pickFile();
        if (source) watch.progress?.(0, 1);
        return source && keeper.prepareFile(source, watch);
      }),
    /** Given null, the latest good one. */
    fromCopy: (number: number | null) =>
      check((watch) => (watch.progress?.(0, 1), keeper.prepareCopy(number, watch))),
    confirm: () => offer && swap.mutate(offer),
    cancel: () => swap.isPending || cancel(),
  };
}

export type Restore = ReturnType<typeof useRestore>;
