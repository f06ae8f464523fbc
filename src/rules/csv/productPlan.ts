// What each row does to the catalogue.
import type { ProductDraft } from '../../types/drafts';
import type { Problem } from '../../types/problems';
import type { FamilyMember, Pack, Product } from '../../types/products';
import { PLAIN_PRODUCT } from '../blanks';
import { memberName } from '../family';
import { ONE, fitsUnit } from '../money';
import { Refusal, checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { caseKey, codeKey, codesOf } from '../text';
import { isPackRow } from './match';
import { changesOf, keptOf, type PlannedRow } from './plan';
import type { ProductRow } from './productRows';

interface Catalogue {
  /** The ids of the products that have purchases. */
  purchased: Set<string>;
  /** By id: why a product cannot take its row's unit. */
  unitProblems: Map<string, Problem | null>;
  place(member: NonNullable<ProductRow['member']>): FamilyMember;
  newId(): string;
}

/** A pack keeps its code, since an import never removes one. */
function packWith(old: Pack | null, stated: Partial<Pack>): Pack | null {
  if (Object.keys(stated).length === 0) return old;
  const { size, price = null } = { ...old, ...stated };
  ensure(size !== undefined, 'noPackSize');
  return { size, price, code: old?.code ?? stated.code ?? null };
}

function sound(draft: Partial<ProductDraft>): ProductDraft {
  const name = draft.family ? memberName(draft.family) : draft.name;
  ensure(name, 'unknownCode', draft.codes?.[0]);
  ensure(draft.salePrice !== undefined, 'noPrice');
  const product = checked(schemas.productDraft, { ...draft, name });
  const { codes, pack, unit, startingQuantity } = product;
  ensure(fitsUnit(startingQuantity ?? 0, unit) && fitsUnit(pack?.size ?? 0, unit), 'badCount');
  ensure(!pack?.code || !codes.includes(pack.code), 'packCodeTaken');
  return product;
}

function fresh(row: ProductRow, { place, newId }: Catalogue): ProductDraft {
  const { name, codes, member, details, quantity = null } = row;
  return sound({
    id: newId(),
    name,
    ...PLAIN_PRODUCT,
    codes,
    unit: (quantity ?? 0) % ONE === 0 ? 'piece' : 'kg',
    costPrice: null,
    startingQuantity: details.tracked === false ? null : quantity,
    pack: packWith(null, row.pack),
    family: member ? place(member) : null,
    ...details,
  });
}

function updated(row: ProductRow, before: ProductDraft, { place, purchased }: Catalogue): ProductDraft {
  const { name = before.name, member, details } = row;
  const { category = null, costPrice = before.costPrice } = details;
  // A spreadsheet drops a barcode's leading zeros, so the saved spelling stays.
  const known = codesOf(before).map(codeKey);
  return sound({
    ...before,
    ...details,
    name,
    codes: [...before.codes, ...row.codes.filter((code) => !known.includes(codeKey(code)))],
    category: category && caseKey(category) !== caseKey(before.category ?? '') ? category : before.category,
    costPrice: purchased.has(before.id) ? before.costPrice : costPrice,
    tracked: before.tracked,
    pack: packWith(before.pack, row.pack),
    family: before.family ?? (member ? place(member) : null),
  });
}

function keptFrom(row: ProductRow, old: Product, after: ProductDraft) {
  const { name = after.name, quantity = old.quantity, pack } = row;
  const { costPrice = after.costPrice, tracked = old.tracked } = row.details;
  return keptOf({
    stock: tracked !== old.tracked || (tracked && quantity !== old.quantity),
    cost: costPrice !== after.costPrice,
    name: caseKey(name) !== caseKey(after.name),
    packCode: pack.code && codeKey(pack.code) !== codeKey(after.pack?.code ?? ''),
  });
}

/** Makes a function that takes the rows in order, each with its saved product if it has one. */
export function productPlanner(catalogue: Catalogue) {
  // A product and its pack may have a row each.
  const latest = new Map<string, ProductDraft>();
  return (row: ProductRow, old?: Product): PlannedRow<ProductDraft> => {
    const { line } = row;
    if (!old) return { line, before: null, after: fresh(row, catalogue), changed: [], kept: [] };
    const before = { ...old, ...latest.get(old.id) };
    const { salePrice: price } = row.details;
    const ofPack = isPackRow(row, old);
    const after = ofPack
      ? sound({ ...before, pack: packWith(before.pack, price ? { price } : {}) })
      : updated(row, before, catalogue);
    const problem = after.unit !== old.unit && catalogue.unitProblems.get(old.id);
    if (problem) throw new Refusal(problem);
    latest.set(old.id, after);
    return {
      line,
      before,
      after,
      changed: changesOf(before, after),
      kept: ofPack ? [] : keptFrom(row, old, after),
    };
  };
}
