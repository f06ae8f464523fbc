// The exported tables. Products and parties use the titles and words that an import reads.
import moment from 'moment';
import type { Language, Party, Product, ShopRecord } from '../../types/records';
import { figuresOf, sumFigures } from '../figures';
import { plainMoney, plainQuantity } from '../numbers';
import {
  ANSWER_WORDS,
  OWED_SINCE,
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

function table<Key extends string, Item>(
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

const money = (amount: number | null, language: Language) =>
  amount === null ? '' : plainMoney(amount, language);
const answer = (yes: boolean, language: Language) => wordFor(ANSWER_WORDS, yes ? 'yes' : 'no', language);

export const productsTable = (language: Language): CsvTable<Product> =>
  table(PRODUCT_TITLES, language, {
    name: ({ name }) => guarded(name),
    barcode: ({ codes }) => guarded(codes[0] ?? null),
    unit: ({ unit }) => wordFor(UNIT_WORDS, unit, language),
    price: ({ salePrice }) => money(salePrice, language),
    cost: ({ costPrice }) => money(costPrice, language),
    quantity: ({ tracked, quantity }) => (tracked ? plainQuantity(quantity, language) : ''),
    lowStock: ({ lowStock }) => (lowStock === null ? '' : plainQuantity(lowStock, language)),
    category: ({ category }) => guarded(category),
    tracked: ({ tracked }) => answer(tracked, language),
    warnLow: ({ warnLow }) => answer(warnLow, language),
  });

export const ledgerTable = (language: Language): CsvTable<Party> =>
  table({ ...PARTY_TITLES, owedSince: OWED_SINCE }, language, {
    type: ({ type }) => wordFor(TYPE_WORDS, type, language),
    name: ({ name }) => guarded(name),
    phone: ({ phone }) => guarded(phone),
    balance: ({ balance }) => money(balance, language),
    owedSince: ({ owedSince }) => owedSince ?? '',
    creditLimit: ({ creditLimit }) => money(creditLimit, language),
    note: ({ note }) => guarded(note),
  });

const SALE_TITLES = {
  day: 'Date|Tarih',
  time: 'Time|Saat',
  kind: 'Type|Tür',
  number: 'Sale number|Satış no',
  customer: 'Customer|Müşteri',
  discount: 'Discount|İndirim',
  total: 'Total|Toplam',
  cash: 'Cash|Nakit',
  card: 'Card|Kart',
  credit: 'On credit|Veresiye',
  cost: 'Cost|Maliyet',
};
const SALE_KINDS = { sale: 'Sale|Satış', return: 'Return|İade', voided: 'Voided|İptal' };

export interface SaleEntry {
  record: ShopRecord;
  /** On a return, that of its sale. */
  number: number | null;
  customer: string | null;
}

/** Returns are negative and voided rows are zero, so each column adds up to the report. */
function amountsOf({ record }: SaleEntry) {
  const figures = sumFigures([figuresOf(record)]);
  const paid = (method: 'cash' | 'card' | 'credit') =>
    figures[method] - (record.method === method ? figures.returns : 0);
  return {
    discount: figures.saleCount * record.discount,
    total: figures.sales - figures.returns,
    cash: paid('cash'),
    card: paid('card'),
    credit: paid('credit'),
    cost: figures.cost - figures.returnedCost,
  };
}

export function salesTable(language: Language): CsvTable<SaleEntry> {
  type Summed = SaleEntry & ReturnType<typeof amountsOf>;
  const { header, lines } = table<keyof typeof SALE_TITLES, Summed>(SALE_TITLES, language, {
    day: ({ record }) => record.day,
    // The hour is the one stored with the sale, so travel moves nothing.
    time: ({ record }) => `${String(record.hour).padStart(2, '0')}:${moment(record.createdAt).format('mm')}`,
    kind: ({ record: { kind, voidedAt } }) =>
      wordFor(SALE_KINDS, voidedAt ? 'voided' : kind === 'sale' ? 'sale' : 'return', language),
    number: ({ number }) => String(number ?? ''),
    customer: ({ customer }) => guarded(customer),
    discount: ({ discount }) => money(discount, language),
    total: ({ total }) => money(total, language),
    cash: ({ cash }) => money(cash, language),
    card: ({ card }) => money(card, language),
    credit: ({ credit }) => money(credit, language),
    cost: ({ cost }) => money(cost, language),
  });
  return { header, lines: (entries) => lines(entries.map((entry) => ({ ...entry, ...amountsOf(entry) }))) };
}
