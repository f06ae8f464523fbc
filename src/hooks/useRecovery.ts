import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';
import { isOpenElsewhere } from '@/apis/platform/database';
import { i18n, problemText } from '@/lib/i18n';
import { percentOf } from '@/src/rules/money';
import { isRefusal } from '@/src/rules/refusal';
import type { Trouble } from '@/src/types/safety';
import { useKeeper, useShowOpenShop } from './useKeeper';

function troubleKind({ cause }: Trouble) {
  if (isRefusal(cause, 'damagedDatabase')) return 'damaged';
  if (isRefusal(cause, 'newerDatabase')) return 'newer';
  return isOpenElsewhere(cause) ? 'elsewhere' : 'failed';
}

/** The ways out of a shop that cannot save, other than a restore. */
export function useRecovery(trouble: Trouble) {
  const keeper = useKeeper();
  const showOpenShop = useShowOpenShop();
  const kind = troubleKind(trouble);
  const [percent, setPercent] = useState<number | null>(null);
  const check = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      keeper
        .checkAgain({ signal, progress: (done, total) => setPercent(percentOf(done, total)) })
        .then(showOpenShop),
    onMutate: () => setPercent(0),
    onSettled: () => setPercent(null),
  });
  const emptying = useMutation({ mutationFn: () => keeper.startEmpty().then(showOpenShop) });
  return {
    kind,
    percent,
    checking: check.isPending,
    checkError: check.error && !check.variables.signal.aborted ? i18n.t('backup.noChange') : null,
    cancel: () => check.variables?.abort(),
    // The browser's SQLite worker does not recover from a failed start.
    retry: () =>
      Platform.OS === 'web' && kind !== 'damaged'
        ? window.location.reload()
        : check.mutate(new AbortController()),
    emptying: emptying.isPending,
    emptyError: emptying.error && problemText(emptying.error),
    startEmpty: () => emptying.mutate(),
  } as const;
}
