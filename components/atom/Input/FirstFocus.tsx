import { createContext, useRef, type ReactNode } from 'react';

/** Claims the first focus, and says whether it was still free. */
export const FirstFocusContext = createContext<() => boolean>(() => false);

/** The first amount inside it takes the focus, unless a field has asked for it or had it. */
export function FirstFocus({ children }: { children: ReactNode }) {
  const free = useRef(true);
  function claim() {
    const wasFree = free.current;
    free.current = false;
    return wasFree;
  }
  return <FirstFocusContext value={claim}>{children}</FirstFocusContext>;
}
