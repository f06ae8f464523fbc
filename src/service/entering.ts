// What every record with a chosen date goes through: saving once, dating back, and taking another's place.
import { distinct, groupBy } from '../rules/collections';
import { isAfter } from '../rules/drawer';
import { sideOf } from '../rules/kinds';
import { LAST, TURNS, lineFor, linesByProduct, standing } from '../rules/records';
import { ensure } from '../rules/refusal';
import { stockDelta } from '../rules/stock';
import type { PaidNow, RecordDraft } from '../types/drafts';
import type { Party } from '../types/parties';
import type { Product } from '../types/products';
import type { PartyType, ShopRecord } from '../types/records';
import { activeProduct, chosenDay, newRecord, one, productsOn, type Context } from './context';
import { post } from './posting';
import { blankAgain, companionsOf, voiding } from './voids';

const NAMES_IN_QUESTION = 3;

/** Where a record stands in time. A correction keeps the old one's place, and on the same day all the rest. */
function placeOf(context: Context, { id, day, note = null }: RecordDraft, old: ShopRecord | null) {
  if (old && (day ?? old.day) === old.day) {
    const { createdAt, hour, turn, place } = old;
    return { id, note, day: old.day, createdAt, hour, turn, place };
  }
  const { stamp } = context;
  const chosen = chosenDay(context, day);
  const place = old?.place ?? LAST;
  return { id, note, ...stamp, day: chosen, place, turn: chosen < stamp.day ? TURNS.backDated : place };
}

/** What a record is built from. A correction may keep a product or a party that has been archived since. */
function materials(context: Context, draft: RecordDraft, old: ShopRecord | null) {
  const { tables } = context;
  const oldLines = linesByProduct(old?.lines ?? []);
  return {
    old,
    fields: placeOf(context, draft, old),
    async party(id: string, type?: PartyType): Promise<Party> {
      const [party] = await tables.getParties([id]);
      ensure(party && (!party.archived || id === old?.partyId), 'partyGone', party?.name);
      ensure(!type || party.type === type, type === 'customer' ? 'needsCustomer' : 'needsSupplier');
      return party;
    },
    /** The product as the corrected record had it, if it did, and its line there. */
    product(products: Map<string, Product>, id: string, name?: string) {
      const [earlier] = oldLines.get(id) ?? [];
      const saved = products.get(id);
      const product =
        earlier && saved ? { ...saved, tracked: earlier.tracked } : activeProduct(products, id, name);
      return { product, earlier };
    },
  };
}

export type Materials = ReturnType<typeof materials>;

/** The part of a credit sale or purchase paid on the spot: an ordinary payment, linked to it and dated with it. */
function partPaid(context: Context, parent: ShopRecord, paidNow?: PaidNow | null): ShopRecord[] {
  const { id: parentId, partyId, createdAt, day, hour, turn } = parent;
  const side = sideOf(parent);
  if (!paidNow || partyId === null || side === null) return [];
  const { method, amount: total } = paidNow;
  const fields = { parentId, partyId, side, createdAt, day, hour, turn, method, total };
  return [newRecord(context, 'payment', { ...fields, reason: 'settlement' })];
}

/** The adjustments that keep later stock counts true, if the owner says that they stand. Each is on its count's day. */
async function countOffsets(context: Context, record: ShopRecord, old: ShopRecord | null, keep?: boolean) {
  if (record.turn === LAST || record.lines.length === 0) return [];
  const [now, then] = [linesByProduct(record.lines), linesByProduct(old?.lines ?? [])];
  const counts = (await context.tables.lastCounts(distinct([...now.keys(), ...then.keys()])))
    .map((count) => {
      // The count allows for the corrected record, unless that was both dated and entered after it.
      const missed = old && isAfter(old, count) && old.place > count.turn;
      const allowed = missed ? 0 : stockDelta(record, then.get(count.productId) ?? []);
      return { ...count, qty: allowed - stockDelta(record, now.get(count.productId) ?? []) };
    })
    .filter((count) => count.qty !== 0 && !isAfter(record, count));
  if (counts.length === 0 || keep === false) return [];
  const products = await productsOn(context.tables, counts);
  const names = [...products.values()].map((product) => product.name);
  const more = names.length > NAMES_IN_QUESTION ? ['…'] : [];
  ensure(keep, 'countedSince', [...names.slice(0, NAMES_IN_QUESTION), ...more].join(', '));
  return [...groupBy(counts, (count) => count.day)].map(([day, own]) => {
    const lines = own.flatMap(({ productId, qty, baseline }, position) => {
      const product = products.get(productId);
      return product ? lineFor(product, position, { qty, tracked: true, baseline }) : [];
    });
    return newRecord(context, 'adjust', {
      parentId: record.id,
      reason: 'count',
      day,
      turn: TURNS.backDated,
      lines,
    });
  });
}

interface Built {
  record: ShopRecord;
  /** A record to save just before it. */
  first?: ShopRecord;
  paidNow?: PaidNow | null;
  products?: Map<string, Product>;
}

export async function enter(
  context: Context,
  draft: RecordDraft,
  build: (from: Materials) => Promise<Built>,
): Promise<ShopRecord> {
  const { tables } = context;
  if (await tables.hasRecord(draft.id)) return one(tables.getRecords([draft.id]));
  const old = draft.corrects === undefined ? null : await one(tables.getRecords([draft.corrects]));
  const companions = old ? await companionsOf(tables, old) : [];
  const { voids, amended } = voiding(context, old ? [old, ...companions] : [], { replaced: true });

  const { first = [], paidNow, products, record: fresh } = await build(materials(context, draft, old));
  ensure(!old || old.kind === fresh.kind, 'invalid');
  const record = { ...fresh, balanceBefore: old && old.partyId === fresh.partyId ? old.balanceBefore : null };
  const carried = standing(companions, 'adjust')
    .filter((offset) => record.day === old?.day || !isAfter(record, offset))
    .map((offset) => ({ ...offset, id: context.newId(), parentId: record.id }));
  const offsets = await countOffsets(context, record, old, draft.keepCounts);
  const all = [voids, first, record, partPaid(context, record, paidNow), carried, offsets].flat();
  const saved = await post(tables, all, { amended, products });
  if (!old) return one(saved.filter(({ id }) => id === record.id));
  const kept = linesByProduct(record.lines);
  await blankAgain(tables, { ...old, lines: old.lines.filter((line) => !kept.has(line.productId ?? '')) });
  // A correction's costs are settled only after it is in the history.
  return one(tables.getRecords([record.id]));
}
