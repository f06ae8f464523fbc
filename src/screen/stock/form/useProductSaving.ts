import { useState } from 'react';
import { i18n } from '@/lib/i18n';
import { useRepository, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { useOneAtATime } from '@/src/hooks/useOneAtATime';
import { toast } from '@/src/store/toast';
import type { Product } from '@/src/types/products';
import { familyDraftOf, productDraftOf } from './productDrafts';
import { productFields, type CheckedProduct, type Facts, type TypedProduct } from './productFields';

/** Saves the form as a product or as a family. A new name that another product has is asked about first. */
export function useProductSaving(id: string, initial: TypedProduct, facts?: Facts) {
  const { language } = useFormat();
  const repository = useRepository();
  const single = useWrite('saveProduct');
  const whole = useWrite('saveFamily');
  const [pending, alone] = useOneAtATime();
  const [question, setQuestion] = useState<{ namesake: Product; proceed: () => void } | null>(null);

  async function save(values: CheckedProduct, next: (saved: Product[]) => void) {
    const saved = { id, facts, before: facts && productFields(initial, language).safeParse(initial).data };
    const product = productDraftOf(values, saved);
    const { name, family } = values.sized ? { name: values.name, family: null } : product;

    async function proceed() {
      setQuestion(null);
      single.reset();
      whole.reset();
      const result = await (values.sized
        ? whole.run(familyDraftOf(values, saved, language))
        : single.run(product));
      if (!result) return;
      toast(i18n.t('stock.editor.saved', { name }));
      next([result.value].flat());
    }

    // If this read fails, so will the save, which says so.
    const namesake =
      (!facts || name !== initial.name) &&
      (await repository.productNamesake({ id, name, family }).catch(() => null));
    if (namesake) setQuestion({ namesake, proceed: () => void alone(proceed) });
    else await proceed();
  }

  return {
    save: (...args: Parameters<typeof save>) => alone(() => save(...args)),
    pending,
    error: single.error ?? whole.error,
    question,
    dismiss: () => setQuestion(null),
  };
}
