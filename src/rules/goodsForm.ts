// A purchase, or goods to send back, while it is being entered. It is kept as it is until it is saved or given up.
import { z } from 'zod';
import type { PurchaseDraft } from '../types/drafts';
import type { Product } from '../types/products';
import { PAY_METHODS, UNITS } from '../types/records';
import type { Day, Line, Money, Quantity, RecordOf, ShopRecord } from '../types/records';
import type { Language } from '../types/settings';
import { byId, sumOf } from './collections';
import { correctedDates, purchaseCorrection, purchaseLineDraft } from './correction';
import { purchaseDraft } from './draftSchemas';
import { requiredNumber } from './fields';
import { LIMITS } from './limits';
import { ONE, share } from './money';
import { plainMoney } from './numbers';
import { purchaseAmounts, usualCost, type Supply } from './purchase';
import { checked, ensure } from './refusal';
import * as schemas from './schemas';

export type GoodsKind = 'purchase' | 'sendBack';

const goodsLine = purchaseDraft.shape.lines.element.extend({
  key: z.int(),
  name: z.string(),
  unit: z.enum(UNITS),
  /** Null until one is known. */
  cost: schemas.total.nullable(),
  /** A cost that was typed or confirmed stays. Any other follows the supplier. */
  typed: z.boolean(),
});

export const goodsForm = purchaseDraft
  .pick({ id: true, corrects: true, partyId: true, day: true, due: true, instalments: true })
  .extend({
    lines: z.array(goodsLine),
    note: z.string(),
    plan: z.enum(['paidNow', 'onAccount', 'partPaid']),
    /** Of what is paid now, be it all or a part. */
    method: z.enum(PAY_METHODS),
    part: z.string(),
  });

export type GoodsForm = z.infer<typeof goodsForm>;
export type GoodsLine = z.infer<typeof goodsLine>;
/** Without a key, the line is not on the form yet. */
export type LooseGoods = Omit<GoodsLine, 'key'> & { key?: number };

export interface GoodsStart {
  kind: GoodsKind;
  form: GoodsForm;
  /** The lines of the record that is corrected. */
  replaces: Line[];
}

/** Goods that go back to a known supplier usually come off the account. */
export const blankForm = (id: string, kind: GoodsKind, partyId: string | null): GoodsForm => ({
  id,
  partyId,
  lines: [],
  note: '',
  plan: kind === 'sendBack' && partyId !== null ? 'onAccount' : 'paidNow',
  method: 'cash',
  part: '',
});

export function correctionForm(
  record: RecordOf<GoodsKind>,
  children: ShopRecord[],
  { id, today, language }: { id: string; today: Day; language: Language },
): GoodsForm {
  const { method, paidNow, note, ...draft } = purchaseCorrection(record, children);
  return {
    ...draft,
    id,
    ...correctedDates(record, today),
    lines: record.lines.map((line) => {
      const { name, unit, position } = line;
      return { ...purchaseLineDraft(line), name, unit, key: position, typed: true };
    }),
    note: note ?? '',
    plan: method !== 'credit' ? 'paidNow' : paidNow ? 'partPaid' : 'onAccount',
    method: method !== 'credit' ? method : (paidNow?.method ?? 'cash'),
    part: paidNow ? plainMoney(paidNow.amount, language) : '',
  };
}

export const OPEN_GOODS: LooseGoods = {
  productId: null,
  name: '',
  unit: 'piece',
  qty: ONE,
  packSize: null,
  costIs: 'total',
  cost: null,
  typed: true,
  newSalePrice: null,
};

/** A line at the usual cost. Without a quantity, it is one unit or one pack. */
export function suppliedLine(supply: Supply, inPacks: boolean, qty: Quantity | null = null): LooseGoods {
  const { id: productId, name, unit, pack } = supply.product;
  const packSize = inPacks && pack && (qty ?? 0) % pack.size === 0 ? pack.size : null;
  const priced = { costIs: 'unit', cost: usualCost(supply, packSize), typed: false } as const;
  return { productId, name, unit, packSize, qty: qty ?? packSize ?? ONE, newSalePrice: null, ...priced };
}

/** The line that more of these goods would join. */
export const lineLike = ({ lines }: GoodsForm, { productId, packSize }: LooseGoods): GoodsLine | undefined =>
  lines.find((line) => line.productId === productId && line.packSize === packSize);

/** Puts the line in the place of the one with its key, or adds it. */
export function withGoods(form: GoodsForm, { key, ...goods }: LooseGoods): GoodsForm {
  const { lines } = form;
  checked(schemas.someQuantity, goods.qty, goods.name);
  if (key !== undefined)
    return { ...form, lines: lines.map((line) => (line.key === key ? { ...goods, key } : line)) };
  ensure(lines.length < LIMITS.lines, 'tooManyLines');
  return { ...form, lines: [...lines, { ...goods, key: (lines.at(-1)?.key ?? 0) + 1 }] };
}

/** The owner's answer about a line. What was scanned into it since it was shown still counts. */
export function withAnswer(form: GoodsForm, shown: LooseGoods, answer: LooseGoods): GoodsForm {
  const present = form.lines.find(({ key, packSize }) => key === answer.key && packSize === answer.packSize);
  return withGoods(form, { ...answer, qty: answer.qty + (present ?? shown).qty - shown.qty });
}

/** The costs that were not typed become those of this supplier. */
export function withSupplier(form: GoodsForm, partyId: string | null, supplies: Supply[]): GoodsForm {
  const known = new Map(supplies.map((supply) => [supply.product.id, supply]));
  const lines = form.lines.map((line) => {
    const supply = !line.typed && known.get(line.productId ?? '');
    return supply ? { ...line, cost: usualCost(supply, line.packSize) } : line;
  });
  return { ...form, partyId, lines };
}

/** Brings a kept form up to date with products that were edited meanwhile. Three cases stay three cases. */
export function withProducts(form: GoodsForm, products: Product[]): GoodsForm {
  const known = byId(products);
  const lines = form.lines.map((line) => {
    const product = known.get(line.productId ?? '');
    if (!product) return line;
    const { name, unit, pack } = product;
    const packed = pack &&
      line.packSize && { packSize: pack.size, qty: share(line.qty, pack.size, line.packSize) };
    return { ...line, name, unit, ...(packed || {}) };
  });
  return { ...form, lines };
}

export const isDebt = (kind: GoodsKind, { plan }: GoodsForm): boolean =>
  kind === 'purchase' && plan !== 'paidNow';

export const amountsOf = (line: LooseGoods) => purchaseAmounts({ ...line, cost: line.cost ?? 0 });
export const goodsTotal = ({ lines }: GoodsForm): Money => sumOf(lines, (line) => amountsOf(line).total);

/** Null unless a part is paid. One that cannot be read, or is above the total, is refused. */
export function partPaidOf(form: GoodsForm, language: Language): Money | null {
  if (form.plan !== 'partPaid') return null;
  const rule = schemas.amount.max(goodsTotal(form), schemas.says('paidNowTooBig'));
  return checked(requiredNumber('money', rule, language), form.part);
}

export function goodsDraft(form: GoodsForm, language: Language): PurchaseDraft {
  const { plan, method } = form;
  const amount = partPaidOf(form, language);
  return {
    ...form,
    method: plan === 'paidNow' ? method : 'credit',
    paidNow: amount === null ? null : { amount, method },
    lines: form.lines.map(({ cost, ...line }) => {
      ensure(cost !== null, 'required', line.name);
      return { ...line, cost };
    }),
  };
}
