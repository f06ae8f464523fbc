// Which saved product or party each row of a file stands for, so that importing twice doubles nothing.
import type { Party, Product } from '../../types/records';
import { groupBy } from '../collections';
import { codeKey, fold } from '../text';
import type { PartyRow, ProductRow } from './rows';

/** Tries each key in turn over all rows. A saved item goes to one row at most, and namesakes pair up in order. */
function pairUp<Item>(rows: Item[], saved: Item[], keys: ((item: Item) => string | null)[]) {
  const matches = rows.map((): number | undefined => undefined);
  const free = new Set(saved.keys());
  for (const keyOf of keys) {
    const candidates = groupBy([...free].reverse(), (index) => keyOf(saved[index] as Item));
    candidates.delete(null);
    if (candidates.size === 0) continue;
    rows.forEach((row, index) => {
      const match = (matches[index] ??= candidates.get(keyOf(row))?.pop());
      if (match !== undefined) free.delete(match);
    });
  }
  return matches;
}

export const matchProducts = (rows: ProductRow[], saved: Product[]): (Product | undefined)[] =>
  pairUp<Pick<Product, 'name' | 'codes'>>(
    rows.map((row) => row.fresh),
    saved,
    [
      ({ codes: [code = null] }) => code,
      ({ codes: [code = null] }) => code && codeKey(code),
      ({ codes: [code = null], name }) => (code === null ? name : null),
      ({ name }) => fold(name),
    ],
  ).map((index) => saved[index ?? -1]);

export const matchParties = (rows: PartyRow[], saved: Party[]): (Party | undefined)[] =>
  pairUp<Pick<Party, 'type' | 'name' | 'phone'>>(rows, saved, [
    ({ type, name, phone }) => `${type} ${phone?.replace(/\D/g, '') ?? ''} ${fold(name)}`,
    ({ type, name }) => `${type} ${fold(name)}`,
  ]).map((index) => saved[index ?? -1]);
