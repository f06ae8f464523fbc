import { errorTrace } from '../rules/errorTrace';
import { Refusal } from '../rules/refusal';
import type { Memos } from '../types/platform';

const MEMO = 'errors';
const MAX_ENTRIES = 20;
const BETWEEN = '\n\n';

/** Damage is the one refusal that the rules do not make. */
const isExpected = (error: unknown) => error instanceof Refusal && error.problem !== 'damagedDatabase';

/** The last unexpected errors, newest first. `heading` gives an entry's first line. */
export function createErrorLog(memos: Memos, heading: () => string) {
  /** Also held here, so that the errors of a full disk can still be shared. */
  let held: string[] | undefined;

  function entries(): string[] {
    try {
      held ??= memos.get(MEMO)?.split(BETWEEN).filter(Boolean);
    } catch {
      // An unreadable log starts again.
    }
    return held ?? [];
  }

  /** Never throws. `where` is a name from the code, never the owner's text. */
  function add(where: string, error: unknown): void {
    if (isExpected(error)) return;
    const body = `\n${where}: ${errorTrace(error)}`;
    // A repeat takes the place of its twin, so that one fault in a loop does not push out the others.
    held = [heading() + body, ...entries().filter((entry) => !entry.endsWith(body))].slice(0, MAX_ENTRIES);
    try {
      memos.set(MEMO, held.join(BETWEEN));
    } catch {
      // It goes out with the next error that can be written.
    }
  }

  function clear(): void {
    held = [];
    memos.remove(MEMO);
  }

  return { add, clear, text: () => entries().join(BETWEEN) };
}
