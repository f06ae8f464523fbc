import { inRange } from '@/src/rules/days';
import { standing } from '@/src/rules/records';
import { partySearchKey, productSearchKey } from '@/src/rules/text';
import type { RecordKind, ShopRecord } from '@/src/types/records';
import type { RecordReads, RecordWrites } from '@/src/types/storage';
import { falling, holds, patch, pick, sorted, type MemoryShop } from './shop';

const ofKind = (record: ShopRecord, kinds?: readonly RecordKind[]) => !kinds || kinds.includes(record.kind);

export function recordReads(shop: MemoryShop): RecordReads {
  const all = () => [...shop.records.values()];
  const naming = (productId: string) =>
    all().filter((record) => record.lines.some((line) => line.productId === productId));
  const latest = (productId: string, kind: RecordKind) => standing(naming(productId), kind).at(-1);

  return {
    lastNumbers: async () => ({
      seq: all().at(-1)?.seq ?? 0,
      saleNumber: all().reduce((last, record) => Math.max(last, record.number ?? 0), 0),
    }),
    getRecords: async (ids) => pick(shop.records, ids),
    hasRecord: async (id) => shop.records.has(id),
    childRecords: async (parentId) => all().filter((record) => record.parentId === parentId),
    recordsAfter: async (seq, limit) =>
      all()
        .filter((record) => record.seq > seq)
        .slice(0, limit),
    async findRecords({ kinds, range, partyId, before, limit }) {
      const found = all().filter(
        (record) =>
          ofKind(record, kinds) &&
          (!range || inRange(record.day, range)) &&
          (partyId === undefined || record.partyId === partyId) &&
          (!before || record.day < before.day || (record.day === before.day && record.seq < before.seq)),
      );
      return sorted(
        found.reverse(),
        falling((record) => record.day),
      ).slice(0, limit);
    },
    async searchSales({ words, number, before = Infinity, limit }) {
      const matches = (sale: ShopRecord) =>
        sale.number === number ||
        pick(shop.parties, [sale.partyId ?? '']).some((party) => holds(partySearchKey(party), words)) ||
        pick(
          shop.products,
          sale.lines.map((line) => line.productId ?? ''),
        ).some((product) => holds(productSearchKey(product), words));
      return all()
        .filter((record) => record.kind === 'sale' && record.seq < before && matches(record))
        .reverse()
        .slice(0, limit);
    },
    async productHistory(productId, { kinds, before = Infinity, after, limit }) {
      const found = naming(productId)
        .filter((record) => ofKind(record, kinds) && record.seq > (after ?? 0) && record.seq < before)
        .map((record) => ({ ...record, lines: record.lines.filter((line) => line.productId === productId) }));
      return (after === undefined ? found.reverse() : found).slice(0, limit);
    },
    lastSuppliers: async (ids) =>
      ids.flatMap((productId) => {
        const partyId = latest(productId, 'purchase')?.partyId;
        return partyId ? [{ productId, partyId }] : [];
      }),
    lastSoldDays: async (ids) =>
      ids.flatMap((productId) => {
        const day = latest(productId, 'sale')?.day;
        return day ? [{ productId, day }] : [];
      }),
  };
}

export const recordWrites = (shop: MemoryShop): RecordWrites => ({
  insertRecords: async (records) => records.forEach((record) => shop.records.set(record.id, record)),
  markVoided: async (ids, voidedAt) => ids.forEach((id) => patch(shop.records, id, () => ({ voidedAt }))),
  putLineCosts: async (records) =>
    records.forEach(({ id, lines }) =>
      patch(shop.records, id, (record) => ({
        lines: record.lines.map((line) => lines.find(({ position }) => position === line.position) ?? line),
      })),
    ),
  deleteRecords: async (ids) => ids.forEach((id) => shop.records.delete(id)),
});
