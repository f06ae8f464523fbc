import { TURNS } from '@/src/rules/records';
import type { CostStep, CostTables } from '@/src/types/storage';
import { historyOf } from './records';
import { patch, type MemoryShop } from './shop';

export function costTables(shop: MemoryShop): CostTables {
  const stepsOf = (productId: string): CostStep[] =>
    historyOf(shop, productId).map((record) => ({
      ...record,
      parentPlace: shop.records.get(record.parentId ?? '')?.place ?? null,
    }));
  const uncostedAt = (place: number, { lines }: CostStep) =>
    lines.some(({ unitCost, filledAt }) => unitCost === null || (filledAt !== null && filledAt >= place));

  return {
    costSteps: async (productId, from) => stepsOf(productId).filter((step) => step.place >= from),
    uncostedSteps: async (productId, at) =>
      stepsOf(productId).filter((step) => step.place < at && uncostedAt(at, step)),
    uncostedProducts: async (kinds, ids) =>
      ids.filter((id) => stepsOf(id).some((step) => kinds.includes(step.kind) && uncostedAt(Infinity, step))),
    lastPlaceBefore: async (productId, day, dayStart) =>
      historyOf(shop, productId)
        .filter(({ place, seq }) => place === seq)
        .filter((record) =>
          record.turn === TURNS.backDated ? record.createdAt < dayStart : record.day < day,
        )
        .at(-1)?.seq ?? 0,
    async putLineCosts(steps) {
      const linesOf = new Map(steps.map((step) => [step.seq, step.lines]));
      for (const { id, seq } of shop.records.values()) {
        const changed = linesOf.get(seq);
        if (!changed) continue;
        patch(shop.records, id, ({ lines }) => ({
          lines: lines.map((line) => ({
            ...line,
            ...changed.find(({ position }) => position === line.position),
          })),
        }));
      }
    },
  };
}
