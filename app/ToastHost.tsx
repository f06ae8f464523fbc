import { useEffect, type ReactNode } from 'react';
import { ToastContext } from '@/components/molecules/ToastSlot/ToastSlot';
import { announce } from '@/lib/announce';
import { dismissToast, useToast } from '@/src/store/toast';

const PLAIN_MS = 3000;
const WITH_ACTION_MS = 6000;

/** Times and announces the toast. The page or sheet in front draws it. */
export function ToastHost({ children }: { children: ReactNode }) {
  const shown = useToast((state) => state.shown);
  useEffect(() => {
    if (!shown) return;
    announce(shown.text);
    const timer = setTimeout(dismissToast, shown.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return <ToastContext value={shown}>{children}</ToastContext>;
}
