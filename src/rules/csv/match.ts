// Which saved product or party each row of a file stands for, so that importing twice doubles nothing.
import type { Party } from '../../types/parties';
import type { Problem } from '../../types/problems';
import type { Product } from '../../types/products';
import { obtain } from '../collections';
import { Refusal } from '../refusal';
import { inSlices, stage, type Pace } from '../slices';
import { caseKey, codeKey, codesOf, phoneKey } from '../text';
import type { PartyRow } from './partyRows';
import type { ProductRow } from './productRows';

/** Saved items, each filed under any number of keys. */
function filing<Item>() {
  const files = new Map<string, Set<Item>>();
  return {
    add: (item: Item, keys: string[]) => keys.forEach((key) => obtain(files, key, () => new Set()).add(item)),
    remove: (item: Item, keys: string[]) => keys.forEach((key) => files.get(key)?.delete(item)),
    /** Stops at the second, which is enough to know that there are several. */
    find(keys: string[]): Item[] {
      const found = new Set<Item>();
      for (const key of keys) for (const item of files.get(key) ?? []) if (found.add(item).size > 1) break;
      return [...found];
    },
  };
}

/** A row's saved item, if it has one. It refuses a row that cannot be given to one item. */
export type SavedAs<Row, Item> = (row: Row) => Item | undefined;

function pairing<Row, Item extends { id: string }>(partOf = (_row: Row, _item: Item): unknown => null) {
  const outcomes = new Map<Row, Item | Problem>();
  const taken = new Set<string>();
  /** Gives the item if the row is the first to be that item, and no other. */
  function pair(row: Row, [item, other]: Item[]): Item | undefined {
    if (!item) return undefined;
    const part = `${item.id} ${partOf(row, item)}`;
    const outcome = other ? 'severalSaved' : taken.has(part) ? 'repeatedItem' : item;
    outcomes.set(row, outcome);
    if (outcome !== item) return undefined;
    taken.add(part);
    return item;
  }
  const savedAs: SavedAs<Row, Item> = (row) => {
    const outcome = outcomes.get(row);
    if (typeof outcome === 'string') throw new Refusal(outcome);
    return outcome;
  };
  return { pair, savedAs, open: (rows: Row[]) => rows.filter((row) => !outcomes.has(row)) };
}

/** A row with the code of a saved product's pack is about that pack, and its price is not that of one unit. */
export const isPackRow = ({ codes: [code], pack }: ProductRow, product: Product): boolean =>
  !pack.code && code !== undefined && !!product.pack?.code && codeKey(code) === codeKey(product.pack.code);

const [BARCODE, OTHER_CODE] = [1, 2];
const CODE_MIXES = [0, BARCODE, OTHER_CODE, BARCODE | OTHER_CODE];
const mixOf = (codes: string[]) =>
  codes.reduce((mix, code) => mix | (/^\d{8,}$/.test(code) ? BARCODE : OTHER_CODE), 0);
const nameKeys = (name: string, mixes: number[]) => mixes.map((mix) => mix + caseKey(name));

/** By code, then by code without the leading zeros that a spreadsheet drops, then by name. */
export async function pairProducts(rows: ProductRow[], saved: Product[], pace: Pace) {
  const [byCode, byDigits, byName] = [filing<Product>(), filing<Product>(), filing<Product>()];
  const { pair, savedAs, open } = pairing<ProductRow, Product>(isPackRow);
  await inSlices(saved, stage(pace, 0, 0.25), (product) => {
    byCode.add(product, codesOf(product));
    byDigits.add(product, codesOf(product).map(codeKey));
    byName.add(product, nameKeys(product.name, [mixOf(product.codes)]));
  });
  const ways = [
    (row: ProductRow) => byCode.find(codesOf(row)),
    (row: ProductRow) => byDigits.find(codesOf(row).map(codeKey)),
    ({ name = '', codes }: ProductRow) => {
      const own = mixOf(codes);
      return byName.find(
        nameKeys(
          name,
          CODE_MIXES.filter((mix) => (mix & own) === 0),
        ),
      );
    },
  ];
  for (const [turn, find] of ways.entries()) {
    await inSlices(open(rows), stage(pace, (turn + 1) / 4, (turn + 2) / 4), (row) => {
      const product = pair(row, find(row));
      if (!product || isPackRow(row, product)) return;
      // Later rows meet the product as this one leaves it.
      byDigits.remove(product, row.codes.map(codeKey));
      byName.remove(product, nameKeys(product.name, [mixOf(product.codes)]));
      const name = product.family ? product.name : (row.name ?? product.name);
      byName.add(product, nameKeys(name, [mixOf(product.codes) | mixOf(row.codes)]));
    });
  }
  return savedAs;
}

const ANY_PHONE = '*';
const accountKeys = ({ type, name }: Pick<Party, 'type' | 'name'>, phones: string[]) =>
  phones.map((phone) => `${type}\t${phone}\t${caseKey(name)}`);

/** By name, on the same side of the ledger, unless both have phones and these differ. */
export async function pairParties(rows: PartyRow[], saved: Party[], pace: Pace) {
  const byName = filing<Party>();
  const { pair, savedAs } = pairing<PartyRow, Party>();
  await inSlices(saved, stage(pace, 0, 0.5), (party) =>
    byName.add(party, accountKeys(party, [ANY_PHONE, phoneKey(party.phone ?? '')])),
  );
  await inSlices(rows, stage(pace, 0.5, 1), (row) => {
    const phone = phoneKey(row.phone ?? '');
    const party = pair(row, byName.find(accountKeys(row, phone ? [phone, ''] : [ANY_PHONE])));
    if (!party || !phone) return;
    byName.remove(party, accountKeys(party, ['']));
    byName.add(party, accountKeys(party, [phone]));
  });
  return savedAs;
}
