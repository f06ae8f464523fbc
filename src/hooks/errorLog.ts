import { Platform } from 'react-native';
import { memos } from '@/apis/platform/memos';
import { onUncaughtError } from '@/apis/platform/uncaught';
import { i18n } from '@/lib/i18n';
import { createErrorLog } from '@/src/service/errorLog';

let release = 'Tezgah';

const log = createErrorLog(
  memos,
  () => `${new Date().toISOString()} ${release}, ${Platform.OS} ${Platform.Version}`,
);

/** Keeps an error's kind and place, never its message. Refusals are left out. `where` is a name from the code. */
export const logError = log.add;

const watched = new WeakMap<object, object>();

/** The same actions, each logging its failure under its own name. Equal actions give the same object. */
export function withErrorLog<Actions extends Record<keyof Actions, (...args: never[]) => unknown>>(
  actions: Actions,
): Actions {
  if (!watched.has(actions)) {
    const watch =
      (name: string) =>
      (...args: never[]) => {
        const result = actions[name as keyof Actions](...args);
        Promise.resolve(result).catch((error: unknown) => logError(name, error));
        return result;
      };
    watched.set(actions, Object.fromEntries(Object.keys(actions).map((name) => [name, watch(name)])));
  }
  return watched.get(actions) as Actions;
}

export const clearErrorLog = async (): Promise<void> => log.clear();

/** Null while there has been no error. */
export function errorReport(): string | null {
  const text = log.text();
  return text ? `${i18n.t('more.errorReport')}\n\n${text}` : null;
}

export function startErrorLog({ name, version }: { name: string; version: string }): void {
  release = `${name} ${version}`;
  onUncaughtError((error) => logError('uncaught', error));
}
