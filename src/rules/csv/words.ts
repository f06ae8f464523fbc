// The words of a CSV file. Each list starts with the English and the Turkish word that an export writes.
import type { Language, PartyType, Unit } from '../../types/records';
import { LIMITS } from '../limits';
import { fold } from '../text';

export type Vocabulary<Key extends string> = Record<Key, string>;

const CURRENCY_TITLES = 'Currency|Para birimi|döviz|döviz cinsi|döviz türü';

/** Where several columns could be one field, the earlier title wins, except for the price. */
export const PRODUCT_TITLES = {
  name: 'Name|Ürün adı|product name|item name|stok adı|ürün ismi|malzeme adı|mal adı|adı|ad|isim|title|product|item|ürün|description|açıklama',
  barcode: 'Barcode|Barkod|variant barcode|barkod no|barkodu|ürün barkodu|ean|upc|gtin',
  sku: 'SKU|Stok kodu|variant sku|ürün kodu|product code|item code|stock code|code|kod|kodu|plu',
  unit: 'Unit|Birim|birimi|ölçü birimi|unit of measure|uom',
  price:
    'Price|Satış fiyatı|sale price|sales price|selling price|retail price|variant price|regular price|satış fiyatı 1|satış fiyat|perakende fiyatı|unit price|birim fiyatı|birim fiyat|fiyat|fiyatı|satış|price retail|price sale|fiyat satış|new price|yeni fiyat|güncel fiyat|kdv dahil fiyat',
  cost: 'Cost|Alış fiyatı|cost price|unit cost|default unit cost|cost per item|purchase price|buying price|supply price|alış fiyat|maliyet|alış|geliş fiyatı|price cost|fiyat alış',
  quantity:
    'Quantity|Miktar|qty|in stock|stock quantity|current quantity|variant inventory qty|on hand|stock|stok miktarı|stok adedi|kalan stok|mevcut stok|miktarı|stok|mevcut|kalan|adet',
  lowStock:
    'Low stock|Kritik stok|low stock threshold|low stock amount|threshold|reorder point|reorder level|min stock|minimum stok|asgari stok|kritik stok miktarı',
  category: 'Category|Kategori|categories|product category|group|department|ürün grubu|grup|grubu|reyon',
  tracked: 'Track stock|Stok takibi|track inventory|tracked',
  warnLow: 'Warn when low|Azalınca uyar|stock alert enabled',
  weighed: 'Sold by weight|Tartılı',
  currency: CURRENCY_TITLES,
};

export const PARTY_TITLES = {
  type: 'Type|Tür|türü|tip|cari türü|cari tipi',
  name: 'Name|Ad soyad|adı soyadı|full name|customer name|supplier name|müşteri adı|cari adı|cari unvanı|firma adı|tedarikçi adı|cari hesap adı|account name|unvan|unvanı|isim soyisim|isim|adı|ad|first name|customer|supplier|company|müşteri|tedarikçi|toptancı|firma|cari|customers|suppliers|müşteriler|toptancılar',
  surname: 'Surname|Soyad|last name|soyadı|soyisim',
  phone:
    'Phone|Telefon|phone number|mobile|telephone|telefon no|telefon numarası|cep telefonu|tel|tel no|gsm|cep',
  balance:
    'Balance|Bakiye|closing balance|current balance|balance due|open balance|outstanding|remaining|son bakiye|güncel bakiye|net bakiye|kalan bakiye|kalan borç|kalan alacak|kalan tutar|kalan',
  carried:
    'Opening balance|Devir|brought forward|previous balance|açılış bakiyesi|devir bakiyesi|devreden|eski borç',
  debit:
    'Debit balance|Borç bakiyesi|borç bakiye|bakiye borç|balance dr|debit|borç|borcu|borç tutarı|toplam borç|borç toplamı|dr|owes|owed|debt|amount owed|amount due|veresiye|amount|tutar',
  credit:
    'Credit balance|Alacak bakiyesi|alacak bakiye|bakiye alacak|balance cr|credit|alacak|alacağı|alacak tutarı|toplam alacak|alacak toplamı|cr',
  paid: 'Paid|Ödenen|amount paid|payment|payments|received|ödeme|ödediği|ödenen tutar|tahsilat',
  side: 'Dr/Cr|B/A|d/c|debit/credit|borç/alacak|bakiye türü|bakiye tipi|bakiye yönü',
  currency: CURRENCY_TITLES,
  creditLimit: 'Credit limit|Veresiye limiti|kredi limiti|risk limiti|limit',
  note: 'Note|Not|notes|notlar|açıklama',
};

/** Only the app's own ledger has this column. */
export const OWED_SINCE = 'Owed since|Borç başlangıcı';

export type ProductField = keyof typeof PRODUCT_TITLES;
export type PartyField = keyof typeof PARTY_TITLES;
export type CsvField = ProductField | PartyField;

export const UNIT_WORDS: Vocabulary<Unit> = {
  piece: 'piece|adet|pieces|pc|pcs|each|ea|unit|item|ad|adt|tane|paket|pk|pack|şişe|bottle',
  kg: 'kg|kg|kgs|kilo|kilogram',
  litre: 'litre|litre|litres|liter|liters|l|lt|ltr',
  metre: 'metre|metre|metres|meter|meters|m|mt',
  box: 'box|koli|boxes|case|carton|kutu',
};

export const ANSWER_WORDS = { yes: 'yes|evet|y|e|true|doğru|var|1', no: 'no|hayır|n|h|false|yanlış|yok|0' };

export const TYPE_WORDS: Vocabulary<PartyType> = {
  customer: 'customer|müşteri|client|alıcı',
  supplier: 'supplier|toptancı|vendor|tedarikçi|satıcı',
};

const SIDE_WORDS = { debit: 'debit|borç|dr|d|b|borçlu', credit: 'credit|alacak|cr|c|a|alacaklı' };

/** Letters and digits alone. */
export const squeezed = (text: string): string => fold(text).replace(/[^a-z\d]/g, '');

/** Letters and digits alone, without asides such as "[My Shop]" or "(TL)". */
export const bare = (text: string): string => fold(text).replace(/\[.*?\]|\(.*?\)|[^a-z\d]/g, '');

export const spellings = (list: string): string[] => list.split('|').map(bare);

export const wordFor = <Key extends string>(words: Vocabulary<Key>, key: Key, language: Language): string =>
  words[key].split('|')[language === 'en' ? 0 : 1] ?? key;

const keysOf = <Key extends string>(words: Vocabulary<Key>) => Object.keys(words) as Key[];

/** Makes a function that tells what a cell means. */
export function interpreter<Key extends string>(words: Vocabulary<Key>, spell = bare) {
  const meanings = new Map(keysOf(words).flatMap((key) => spellings(words[key]).map((word) => [word, key])));
  return (cell: string): Key | undefined => meanings.get(spell(cell));
}

export const unitOf = interpreter(UNIT_WORDS);
export const sideOf = interpreter(SIDE_WORDS, squeezed);

/** "Total" also starts the names of firms and goods, so only certain words may follow it. */
const TOTAL =
  /\b(toplam(i|lar)?|yekun)\b|^\W*(grand |sub-? ?)?(totals?|sum)([^a-z]+(owed|owing|due|debts?|balances?|outstanding|receivables?|payables?|amount|value|stock|items|products|customers|suppliers|of|for|all))*[^a-z]*(\(.*\)\W*)?$/;
const FOOTER =
  /^(page|sayfa)\W*\d|^(printed|generated|exported) (on|by|at|\d)|^(rapor|yazdirma) tarihi|^(date|report date|printed|tarih|notes?|not|source|kaynak|hazirlayan|kayit sayisi) ?:|^\d+ (records|rows|kayit|kisi)\b|^[-=_*.`~ ]+$/;

export const isTotal = (text: string): boolean => TOTAL.test(fold(text.slice(0, LIMITS.name)));
export const isFooter = (text: string): boolean => FOOTER.test(fold(text.slice(0, LIMITS.name)));
