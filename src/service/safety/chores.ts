import { createQueue } from '../../rules/queue';
import { Refusal } from '../../rules/refusal';

type Chore<Result> = (signal: AbortSignal) => Promise<Result>;

/** Long work on whole files, one job at a time. It has its own queue, so no sale stands in line behind it. */
export function createChores() {
  const enqueue = createQueue();
  const asked = new Set<AbortController>();
  const unasked = new Set<AbortController>();
  const cancel = (chores: Iterable<AbortController>) => {
    for (const chore of chores) chore.abort(new Refusal('cancelled'));
  };

  function add<Result>(group: Set<AbortController>, chore: Chore<Result>, outer?: AbortSignal) {
    const control = new AbortController();
    if (outer?.aborted) cancel([control]);
    outer?.addEventListener('abort', () => cancel([control]));
    group.add(control);
    return enqueue(async () => {
      control.signal.throwIfAborted();
      return chore(control.signal);
    }).finally(() => group.delete(control));
  }

  return {
    /** The app's own upkeep. It gives way to whatever the owner asks for. */
    quietly: <Result>(chore: Chore<Result>) => add(unasked, chore),
    run<Result>(chore: Chore<Result>, signal?: AbortSignal) {
      cancel(unasked);
      return add(asked, chore, signal);
    },
    /** For work that closes the shop's file: all else is cancelled first. */
    alone<Result>(chore: () => Promise<Result>) {
      cancel([...unasked, ...asked]);
      return enqueue(chore);
    },
  };
}

export type Chores = ReturnType<typeof createChores>;
