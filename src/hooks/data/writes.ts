import { NavigationContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useState } from 'react';
import { i18n, problemText } from '@/lib/i18n';
import { Refusal } from '@/src/rules/refusal';
import { toast } from '@/src/store/toast';
import { ensureRightClock } from '../clock';
import { logError } from '../errorLog';
import { useOneAtATime } from '../useOneAtATime';
import { patchAnswers, type CachedAnswers } from './patch';
import { call, useRepository, type Answer, type Args, type WriteName } from './repository';

/** Writes that put no date on the shop's books. Every other one waits for the clock to be found right. */
const UNDATED: WriteName[] = [
  'saveSettings',
  'setPinned',
  'addCode',
  'setProductArchived',
  'deleteProduct',
  'setFamilyArchived',
  'deleteFamily',
  'setPartyArchived',
  'deleteParty',
  'markBackedUp',
];

interface Options<N extends WriteName> {
  /** `run` ends as soon as the change is saved, without waiting for the screens to show it. */
  hurry?: boolean;
  /** The toast after a save: true for "Saved", or its words. */
  saved?: boolean | string | ((value: Answer<N>, ...args: Args<N>) => string);
  /** Brings cached answers up to date in place. Without it, everything on screen is read again. */
  patch?: (cached: CachedAnswers, value: Answer<N>, ...args: Args<N>) => unknown;
}

/**
 * A repository write. `run` gives null when nothing was saved; `error` then says why in words, and `problem` and
 * `subject` name a refusal. A `run` while another is pending is ignored.
 */
export function useWrite<N extends WriteName>(name: N, { hurry, saved, patch }: Options<N> = {}) {
  const repository = useRepository();
  const client = useQueryClient();
  const screen = use(NavigationContext);
  const [pending, alone] = useOneAtATime();
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  function refresh(value: Answer<N>, args: Args<N>) {
    // A patch knows only its own screen, which the owner may have left during the save.
    if (!patch || screen?.isFocused() === false) return client.invalidateQueries();
    return patchAnswers(client, (cached) => patch(cached, value, ...args)).catch((error: unknown) => {
      logError('patchAnswers', error);
      return client.invalidateQueries();
    });
  }

  function failed(cause: unknown) {
    setFailure({ cause });
    return null;
  }

  async function write(args: Args<N>) {
    if (!UNDATED.includes(name)) await ensureRightClock(repository);
    return { value: await call<Answer<N>>(repository, name, args) };
  }

  async function save(args: Args<N>): Promise<{ value: Answer<N> } | null> {
    setFailure(null);
    const result = await write(args).catch(failed);
    if (!result) return null;
    const refreshed = refresh(result.value, args);
    if (!hurry) await refreshed;
    const words = typeof saved === 'function' ? saved(result.value, ...args) : saved;
    if (words) toast(words === true ? i18n.t('common.saved') : words);
    return result;
  }

  const refusal = failure?.cause instanceof Refusal ? failure.cause : null;
  return {
    run: (...args: Args<N>) => alone(() => save(args)),
    pending,
    error: failure && problemText(failure.cause),
    problem: refusal?.problem ?? null,
    subject: refusal?.subject ?? null,
    reset: () => setFailure(null),
  };
}
