import { useEffect, useRef, useState } from 'react';
import { ensure } from '@/src/rules/refusal';
import type { Pace } from '@/src/rules/slices';

/** How long work may keep the screen from drawing and from taking a tap, in ms. */
const LONGEST_TURN = 30;

/** Long work with progress. Starting other work cancels it, and so does leaving the screen. */
export function useSlicedWork() {
  const [percent, setPercent] = useState<number | null>(null);
  const current = useRef<object | null>(null);
  useEffect(() => () => void (current.current = null), []);

  /** Gives null if the work was cancelled. */
  async function start<Value>(work: (pace: Pace) => Promise<Value>) {
    const job = { turnEnds: 0 };
    current.current = job;
    setPercent(0);
    const outcome = await work(async (share) => {
      if (Date.now() >= job.turnEnds && current.current === job) {
        setPercent(Math.round(100 * share));
        await new Promise((resume) => setTimeout(resume));
        job.turnEnds = Date.now() + LONGEST_TURN;
      }
      ensure(current.current === job, 'cancelled');
    }).then(
      (value) => ({ value, failure: null }),
      (failure: unknown) => ({ value: null, failure }),
    );
    if (current.current !== job) return null;
    cancel();
    return outcome;
  }

  function cancel() {
    current.current = null;
    setPercent(null);
  }

  return { percent, start, cancel };
}
