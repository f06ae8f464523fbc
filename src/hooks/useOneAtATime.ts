import { useRef, useState } from 'react';

/** The guard against a second tap: while one job is busy, another is not started and gives null. */
export function useOneAtATime() {
  const [busy, setBusy] = useState(false);
  // Two taps can come before a render.
  const running = useRef(false);

  async function alone<Result>(job: () => Promise<Result>): Promise<Result | null> {
    if (running.current) return null;
    running.current = true;
    setBusy(true);
    return job().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [busy, alone] as const;
}
