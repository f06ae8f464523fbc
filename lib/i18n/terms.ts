import type { Method, Reason, RecordKind, Unit } from '@/src/types/records';
import type { Language } from '@/src/types/settings';

export type Words<Key extends string> = Record<Language, Record<Key, string>>;

export const units: Words<Unit> = {
  en: {
    piece: 'piece',
    kg: 'kg',
    litre: 'litre',
    metre: 'metre',
    box: 'box',
  },
  tr: {
    piece: 'adet',
    kg: 'kg',
    litre: 'litre',
    metre: 'metre',
    box: 'kutu',
  },
};

/** Turkish keeps the singular after a number. */
export const pluralUnits: Words<Unit> = {
  en: { piece: 'pieces', kg: 'kg', litre: 'litres', metre: 'metres', box: 'boxes' },
  tr: units.tr,
};

export const packWords: Words<'one' | 'many'> = {
  en: { one: 'case', many: 'cases' },
  tr: { one: 'koli', many: 'koli' },
};

export const methods: Words<Method> = {
  en: {
    cash: 'Cash',
    card: 'Card',
    transfer: 'Transfer',
    credit: 'On credit',
  },
  tr: {
    cash: 'Nakit',
    card: 'Kart',
    transfer: 'Havale',
    credit: 'Veresiye',
  },
};

export const kinds: Words<RecordKind> = {
  en: {
    sale: 'Sale',
    return: 'Return',
    purchase: 'Purchase',
    sendBack: 'Goods sent back',
    income: 'Other income',
    ownCash: 'Your own cash',
    drawer: 'Drawer count',
    payment: 'Payment',
    entry: 'Ledger entry',
    expense: 'Expense',
    opening: 'Opening balance',
    start: 'Starting quantity',
    adjust: 'Stock adjustment',
    cost: 'Cost change',
    void: 'Void',
  },
  tr: {
    sale: 'Satış',
    return: 'İade',
    purchase: 'Alış',
    sendBack: 'Toptancıya iade',
    income: 'Diğer gelir',
    ownCash: 'Kendi paranız',
    drawer: 'Kasa sayımı',
    payment: 'Ödeme',
    entry: 'Defter kaydı',
    expense: 'Gider',
    opening: 'Devir bakiyesi',
    start: 'Başlangıç stoku',
    adjust: 'Stok düzeltme',
    cost: 'Alış fiyatı değişikliği',
    void: 'İptal',
  },
};

export const reasons: Words<Reason> = {
  en: {
    rent: 'Rent',
    wages: 'Wages',
    utilities: 'Utilities',
    transport: 'Transport',
    other: 'Other',
    count: 'Count',
    loss: 'Loss',
    damage: 'Damage',
    own: 'Own use',
    putIn: 'Cash put in',
    takenOut: 'Cash taken out',
    dayBegan: 'What the day began with',
    counted: 'Drawer count',
    charge: 'Charge',
    writeOff: 'Write-off',
    correction: 'Correction',
    settlement: 'Payment',
    refund: 'Refund',
    ...kinds.en,
  },
  tr: {
    rent: 'Kira',
    wages: 'Maaş',
    utilities: 'Faturalar',
    transport: 'Nakliye',
    other: 'Diğer',
    count: 'Sayım',
    loss: 'Fire',
    damage: 'Hasar',
    own: 'Kendi kullanımınız',
    putIn: 'Kasaya konan',
    takenOut: 'Kasadan alınan',
    dayBegan: 'Gün başı kasası',
    counted: 'Kasa sayımı',
    charge: 'Borç ekleme',
    writeOff: 'Borç silme',
    correction: 'Düzeltme',
    settlement: 'Ödeme',
    refund: 'Para iadesi',
    ...kinds.tr,
  },
};
