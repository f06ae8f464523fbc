import { inRange } from '@/src/rules/days';
import { isPaidBy, standing } from '@/src/rules/records';
import { partySearchKey, productSearchKey, recordSearchKey } from '@/src/rules/text';
import type { RecordKind, ShopRecord } from '@/src/types/records';
import type { RecordReads, RecordWrites } from '@/src/types/storage';
import { falling, holds, patch, pick, sorted, type MemoryShop } from './shop';

const ofKind = (record: ShopRecord, kinds?: readonly RecordKind[]) => !kinds || kinds.includes(record.kind);

/** The records that name a product, each with that product's lines alone. */
export const historyOf = (shop: MemoryShop, productId: string): ShopRecord[] =>
  [...shop.records.values()]
    .filter((record) => record.lines.some((line) => line.productId === productId))
    .map((record) => ({ ...record, lines: record.lines.filter((line) => line.productId === productId) }));

const lastSeq = (shop: MemoryShop) =>
  Math.max([...shop.records.values()].at(-1)?.seq ?? 0, shop.counters.reservedSeq);

export function recordReads(shop: MemoryShop): RecordReads {
  const all = () => [...shop.records.values()];
  const latest = (productId: string, kind: RecordKind) => standing(historyOf(shop, productId), kind).at(-1);

  return {
    lastNumbers: async () => ({
      seq: lastSeq(shop),
      saleNumber: all().reduce((last, record) => Math.max(last, record.number ?? 0), 0),
    }),
    getRecords: async (ids) => pick(shop.records, ids),
    hasRecord: async (id) => shop.records.has(id),
    childRecords: async (parentId) => all().filter((record) => record.parentId === parentId),
    async recordsAfter(seq, limit, mostLines = Infinity) {
      let lines = 0;
      return all()
        .filter(
          (record) => record.seq > seq && (lines += record.lines.length) - record.lines.length <= mostLines,
        )
        .slice(0, limit);
    },
    async findRecords(query) {
      const { kinds, range, partyId, before, afterSeq = 0, standingOnly, headsOnly, limit } = query;
      const found = all().filter(
        (record) =>
          ofKind(record, kinds) &&
          record.seq > afterSeq &&
          (!standingOnly || record.voidedAt === null) &&
          (query.hour === undefined || record.hour === query.hour) &&
          (!query.withoutParty || record.partyId === null) &&
          (query.sold === undefined || record.lines.some((line) => line.productId === query.sold)) &&
          (!range || inRange(record.day, range)) &&
          (partyId === undefined || record.partyId === partyId) &&
          (!before || record.day < before.day || (record.day === before.day && record.seq < before.seq)),
      );
      return sorted(
        found.reverse(),
        falling((record) => record.day),
      )
        .slice(0, limit)
        .map((record) => (headsOnly ? { ...record, lines: [] } : record));
    },
    async searchRecords({ kind, words, number, range, method, before = Infinity, limit }) {
      const holdsWords = (record: ShopRecord, productId: string | null) => {
        const party = pick(shop.parties, [record.partyId ?? '']).map(partySearchKey);
        const product = pick(shop.products, [productId ?? '']).map(productSearchKey);
        return holds([recordSearchKey(record), ...party, ...product].join(' '), words);
      };
      return all()
        .filter(
          (record) =>
            record.kind === kind &&
            record.seq < before &&
            (!range || inRange(record.day, range)) &&
            (!method || isPaidBy(record, method)) &&
            ((number !== null && record.number === number) ||
              record.lines.some((line) => holdsWords(record, line.productId))),
        )
        .reverse()
        .slice(0, limit);
    },
    async productHistory(productId, { kinds, before = Infinity, after, onlySeqs, limit }) {
      const found = historyOf(shop, productId).filter(
        (record) =>
          ofKind(record, kinds) &&
          record.seq > (after ?? 0) &&
          record.seq < before &&
          (!onlySeqs || onlySeqs.includes(record.seq)),
      );
      return (after === undefined ? found.reverse() : found).slice(0, limit);
    },
    productsWith: async (kinds, ids) => ids.filter((id) => kinds.some((kind) => latest(id, kind))),
    lastCounts: async (ids) =>
      [...shop.products.keys()].flatMap((productId) => {
        const counts = standing(ids.includes(productId) ? historyOf(shop, productId) : [], 'adjust');
        const last = counts.filter(({ reason, parentId }) => reason === 'count' && parentId === null).at(-1);
        return last
          ? { productId, day: last.day, turn: last.turn, baseline: last.lines.some((line) => line.baseline) }
          : [];
      }),
    lastBought: async (ids, supplierId = null) =>
      [...ids].sort().flatMap((productId) => {
        const purchases = standing(historyOf(shop, productId), 'purchase');
        const last = purchases.filter(({ partyId }) => partyId === (supplierId ?? partyId)).at(-1);
        const [line] = sorted(
          last?.lines ?? [],
          falling(({ total }) => total),
        );
        if (!last || !line) return [];
        const { packSize, unitPrice, unitCost } = line;
        return { productId, partyId: last.partyId, packSize, unitPrice, unitCost };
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
  amendRecords: async (records) =>
    records.forEach(({ id, voidedAt, replaced, turn }) =>
      patch(shop.records, id, () => ({ voidedAt, replaced, turn })),
    ),
  // This storage keeps no keys.
  putRecordKeys: async () => {},
  reserveSeq: async (seq) => void (shop.counters.reservedSeq = Math.max(seq, lastSeq(shop))),
  async deleteRecords(ids) {
    shop.counters.reservedSeq = lastSeq(shop);
    for (const id of ids) shop.records.delete(id);
  },
});
