// The exported sales and returns.
import { METHODS, type Line, type ShopRecord } from '../../types/records';
import type { Language } from '../../types/settings';
import { fromKeys } from '../collections';
import { clockTime } from '../days';
import { figuresOf, sumFigures } from '../figures';
import { plainMoney, plainQuantity } from '../numbers';
import { table, type CsvTable } from './tables';
import { UNIT_WORDS, wordFor } from './words';
import { guarded } from './write';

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
  transfer: 'Transfer|Havale',
  credit: 'On credit|Veresiye',
  cost: 'Cost|Maliyet',
  goods: 'Goods|Ürünler',
};
const SALE_KINDS = { sale: 'Sale|Satış', return: 'Return|İade', voided: 'Voided|İptal' };

const AMOUNTS = ['discount', 'total', ...METHODS, 'cost'] as const;
/** Excel spills a cell of more than 32,767 characters into the next row. */
const MOST_GOODS = 250;

interface SaleEntry {
  record: ShopRecord;
  /** On a return, that of its sale. */
  number: number | null;
  customer: string | null;
}

/** Returns are negative and voided rows are zero, so each column adds up to the report. */
function amountsOf({ record }: SaleEntry) {
  const figures = sumFigures([figuresOf(record)]);
  return {
    discount: figures.saleCount * record.discount,
    total: figures.sales - figures.returns,
    ...fromKeys(METHODS, (method) => figures[method] - (record.method === method ? figures.returns : 0)),
    cost: figures.cost - figures.returnedCost,
  };
}

/** "Tea: 2 kg", or in packs "Cola: 2 × 24 piece". An open line has only its label. */
function goodsCell({ lines }: ShopRecord, language: Language): string {
  function wordsOf({ productId, name, qty, unit, packSize }: Line) {
    const size = packSize !== null && qty % packSize === 0 ? packSize : null;
    const amount = `${plainQuantity(size ?? qty, language)} ${wordFor(UNIT_WORDS, unit, language)}`;
    return productId === null ? name : `${name}: ${size ? `${qty / size} × ` : ''}${amount}`;
  }
  const more = lines.length > MOST_GOODS ? `+${lines.length - MOST_GOODS}` : '';
  return [...lines.slice(0, MOST_GOODS).map(wordsOf), more].filter(Boolean).join(' | ');
}

export function salesTable(language: Language): CsvTable<SaleEntry> {
  type Summed = SaleEntry & ReturnType<typeof amountsOf>;
  const { header, lines } = table<keyof typeof SALE_TITLES, Summed>(SALE_TITLES, language, {
    day: ({ record }) => record.day,
    time: ({ record }) => clockTime(record),
    kind: ({ record: { kind, voidedAt } }) =>
      wordFor(SALE_KINDS, voidedAt ? 'voided' : kind === 'sale' ? 'sale' : 'return', language),
    number: ({ number }) => String(number ?? ''),
    customer: ({ customer }) => guarded(customer),
    ...fromKeys(AMOUNTS, (amount) => (entry: Summed) => plainMoney(entry[amount], language)),
    goods: ({ record }) => guarded(goodsCell(record, language)),
  });
  return { header, lines: (entries) => lines(entries.map((entry) => ({ ...entry, ...amountsOf(entry) }))) };
}
