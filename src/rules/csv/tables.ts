// The exported products and parties, in the titles and words that an import reads.
import type { Party } from '../../types/parties';
import type { Product } from '../../types/products';
import type { Language } from '../../types/settings';
import { plainMoney, plainQuantity } from '../numbers';
import {
  ANSWER_WORDS,
  PARTY_TITLES,
  PRODUCT_TITLES,
  TYPE_WORDS,
  UNIT_WORDS,
  wordFor,
  type Vocabulary,
} from './words';
import { BYTE_ORDER_MARK, csvLines, guarded } from './write';

export interface CsvTable<Item> {
  header: string;
  lines(items: Item[]): string;
}

export function table<Key extends string, Item>(
  titles: Vocabulary<Key>,
  language: Language,
  columns: Partial<Record<NoInfer<Key>, (item: Item) => string>>,
): CsvTable<Item> {
  const entries = Object.entries(columns) as [Key, (item: Item) => string][];
  return {
    header: BYTE_ORDER_MARK + csvLines([entries.map(([key]) => wordFor(titles, key, language))], language),
    lines: (items) =>
      csvLines(
        items.map((item) => entries.map(([, cell]) => cell(item))),
        language,
      ),
  };
}

const answer = (yes: boolean, language: Language) => wordFor(ANSWER_WORDS, yes ? 'yes' : 'no', language);

export const productsTable = (language: Language): CsvTable<Product> =>
  table(PRODUCT_TITLES, language, {
    name: ({ name, family }) => guarded(family?.name ?? name),
    size: ({ family }) => guarded(family?.size),
    colour: ({ family }) => guarded(family?.colour),
    barcode: ({ codes }) => guarded(codes[0]),
    unit: ({ unit }) => wordFor(UNIT_WORDS, unit, language),
    price: ({ salePrice }) => plainMoney(salePrice, language),
    cost: ({ costPrice }) => plainMoney(costPrice, language),
    quantity: ({ tracked, counted, quantity }) =>
      plainQuantity(tracked && counted ? quantity : null, language),
    lowStock: ({ lowStock }) => plainQuantity(lowStock, language),
    category: ({ category }) => guarded(category),
    tracked: ({ tracked }) => answer(tracked, language),
    warnLow: ({ warnLow }) => answer(warnLow, language),
    otherCodes: ({ codes }) => guarded(codes.slice(1).join('\n')),
    wholesalePrice: ({ wholesalePrice }) => plainMoney(wholesalePrice, language),
    packSize: ({ pack }) => plainQuantity(pack && pack.size, language),
    packPrice: ({ pack }) => plainMoney(pack && pack.price, language),
    packCode: ({ pack }) => guarded(pack?.code),
    pinned: ({ pinned }) => answer(pinned, language),
  });

export const ledgerTable = (language: Language): CsvTable<Party> =>
  table(PARTY_TITLES, language, {
    type: ({ type }) => wordFor(TYPE_WORDS, type, language),
    name: ({ name }) => guarded(name),
    phone: ({ phone }) => guarded(phone),
    balance: ({ balance }) => plainMoney(balance, language),
    since: ({ owedSince }) => owedSince ?? '',
    creditLimit: ({ creditLimit }) => plainMoney(creditLimit, language),
    note: ({ note }) => guarded(note),
    termDays: ({ termDays }) => String(termDays ?? ''),
    wholesale: ({ wholesale }) => answer(wholesale, language),
  });
