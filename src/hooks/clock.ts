// A record made with a wrong clock lands on a day where nobody looks for it, so the owner is asked first.
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { create } from 'zustand';
import { ensure } from '@/src/rules/refusal';
import type { Repository } from '@/src/service/repository';
import { useRepository, type Answer } from './data/repository';

type Doubt = NonNullable<Answer<'clockDoubt'>> & { clockAt: string };

const TRUSTED_FOR_MS = 24 * 3_600_000;

/** The doubt on screen, and the saves that wait for its answer. */
const useQuestion = create<{ doubt: Doubt | null; waiting: ((isRight: boolean) => void)[] }>(() => ({
  doubt: null,
  waiting: [],
}));

/** What the clock showed when it was last found right. A clock that has gone back, or far on, is checked again. */
let trustedAt = -Infinity;

const isTrusted = () => Date.now() >= trustedAt && Date.now() - trustedAt < TRUSTED_FOR_MS;

async function findDoubt(repository: Repository): Promise<Doubt | null> {
  const now = Date.now();
  // A check that fails must not stop a sale, so it is left to the next save.
  const doubt = isTrusted() ? null : await repository.clockDoubt().catch(() => undefined);
  if (doubt === null) trustedAt = now;
  return doubt ? { ...doubt, clockAt: new Date(now).toISOString() } : null;
}

function answer(isRight: boolean): void {
  const { doubt, waiting } = useQuestion.getState();
  if (!doubt) return;
  if (isRight) trustedAt = Date.now();
  useQuestion.setState(useQuestion.getInitialState());
  waiting.forEach((resume) => resume(isRight));
}

/** Asks the owner if the clock is in doubt, and refuses unless they say that it is right. */
export async function ensureRightClock(repository: Repository): Promise<void> {
  const doubt = await findDoubt(repository);
  if (!doubt) return;
  Keyboard.dismiss();
  const isRight = await new Promise<boolean>((resume) =>
    useQuestion.setState(({ waiting }) => ({ doubt, waiting: [...waiting, resume] })),
  );
  ensure(isRight, 'wrongClock');
}

/** Checks ahead of time, so that a sale finds the answer ready. An open question follows a clock that was set meanwhile. */
async function lookAtClock(repository: Repository): Promise<void> {
  const doubt = await findDoubt(repository);
  if (!doubt) answer(isTrusted());
  else if (useQuestion.getState().doubt) useQuestion.setState({ doubt });
}

/** For the one dialog that shows the question, which starts anew with each shop that is opened. */
export function useClockQuestion() {
  const repository = useRepository();
  useEffect(() => {
    trustedAt = -Infinity;
    void lookAtClock(repository);
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void lookAtClock(repository);
    });
    return () => {
      watch.remove();
      answer(false);
    };
  }, [repository]);
  return { doubt: useQuestion((state) => state.doubt), answer };
}
