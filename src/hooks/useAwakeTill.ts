import { useEffect } from 'react';
import { keepAwake } from '@/apis/platform/awake';
import { useFocused } from '@/lib/useFocused';
import { openCart, useCarts } from '@/src/store/cart';

/** The screen stays on while Sell is in front with goods in its cart. */
export function useAwakeTill(): void {
  const focused = useFocused();
  useEffect(() => {
    if (!focused) return;
    let release: (() => void) | null = null;
    function follow() {
      const wanted = openCart().lines.length > 0;
      if (wanted === (release !== null)) return;
      release?.();
      release = wanted ? keepAwake() : null;
    }
    follow();
    const stop = useCarts.subscribe(follow);
    return () => {
      stop();
      release?.();
    };
  }, [focused]);
}
