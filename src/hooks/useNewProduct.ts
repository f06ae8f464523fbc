import { useEffect, useId } from 'react';
import type { Product } from '@/src/types/products';
import type { NewProduct } from '@/src/types/routes';
import { useNav } from './navigation';

/** A route cannot carry a function, so it carries the name under which its opener waits. */
const openers = new Map<string, (product: Product) => void>();

export const handBack = (opener: string, product: Product) => openers.get(opener)?.(product);

/** Gives a function that opens the product form. The product that is saved there comes back to `onSaved`. */
export function useNewProduct(onSaved: (product: Product) => void) {
  const nav = useNav();
  const opener = useId();
  useEffect(() => {
    openers.set(opener, onSaved);
    return () => void openers.delete(opener);
  }, [opener, onSaved]);
  return (start: NewProduct = {}) => nav.push('ProductEditor', { ...start, opener });
}
