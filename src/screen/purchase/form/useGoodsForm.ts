import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { problemText } from '@/lib/i18n';
import { useRepository } from '@/src/hooks/data';
import { useFinder } from '@/src/hooks/useFinder';
import { lineLike, suppliedLine, withAnswer, withGoods, withSupplier } from '@/src/rules/goodsForm';
import type { GoodsForm, GoodsStart, LooseGoods } from '@/src/rules/goodsForm';
import { createQueue } from '@/src/rules/queue';
import { productIdsOf } from '@/src/rules/records';
import { ensure } from '@/src/rules/refusal';
import type { Picked } from '@/src/rules/scan';
import { toast } from '@/src/store/toast';
import type { Party } from '@/src/types/parties';
import { likeOtherSizes, onUsualTerms } from './likely';

/** `count` rises with each line that is asked about, so that its sheet starts afresh. */
type Asked = { line: LooseGoods; count: number } | null;

/** The form being entered, and the line whose sheet is open. Changes run in turn, as fast as a scanner makes them. */
export function useGoodsForm({ kind, form: first }: GoodsStart, keep: (form: GoodsForm) => void) {
  const { supplyOf, familyMembers } = useRepository();
  const [store] = useState(() => createStore(() => first));
  const [inTurn] = useState(createQueue);
  const [asked, setAsked] = useState<Asked>(null);
  const [familyId, setFamilyId] = useState<string>();
  const ask = (line: LooseGoods) => setAsked((last) => ({ line, count: (last?.count ?? 0) + 1 }));
  const present = store.getState;

  function update(change: Partial<GoodsForm>) {
    store.setState(change);
    keep(present());
  }

  const run = (job: () => unknown) =>
    void inTurn(async () => job()).catch((cause: unknown) => toast(problemText(cause, 'kit.loadFailed')));

  /** A scan counts at once, so that the next one can follow without a tap. */
  async function take({ product, inPacks, qty, stated, scanned }: Picked) {
    const [supply] = await supplyOf([product.id], present().partyId);
    ensure(supply?.product.tracked, 'productUntracked', product.name);
    setFamilyId(product.family?.id);
    const family = kind === 'purchase' && product.family ? await familyMembers(product.family.id) : [];
    const likely = (line: LooseGoods) => likeOtherSizes(line, present(), family);
    // Goods that come by the case mostly go back singly.
    const byTheCase = kind === 'purchase' && Boolean(supply.last?.packSize);
    if (!scanned && !stated) return ask(likely(suppliedLine(supply, byTheCase)));
    const more = likely(suppliedLine(supply, inPacks, qty));
    if (!scanned || qty === null) return ask(more);
    const same = lineLike(present(), more);
    update(withGoods(present(), same ? { ...same, qty: same.qty + qty } : more));
    ask(lineLike(present(), more) ?? more);
  }

  return {
    form: useStore(store),
    finder: useFinder({ stockFollows: true, onPick: (picked) => run(() => take(picked)) }),
    /** Of the product that was picked last. */
    familyId,
    asked,
    ask,
    update,
    closeLine: () => setAsked(null),
    putLine: (shown: LooseGoods, answer: LooseGoods) =>
      run(() => update(withAnswer(present(), shown, answer))),
    removeLine: (key: number) => update({ lines: present().lines.filter((line) => line.key !== key) }),
    chooseSupplier: (supplier: Party | null) =>
      run(async () => {
        const partyId = supplier?.id ?? null;
        const supplies = await supplyOf(productIdsOf(present()), partyId);
        const form = withSupplier(present(), partyId, supplies);
        // Once there are lines, the way of paying is in view and is the owner's choice.
        update(form.lines.length === 0 ? onUsualTerms(form, supplier) : form);
      }),
  };
}

export type GoodsEditing = ReturnType<typeof useGoodsForm>;
