// The words of a CSV file. Each list starts with the English and the Turkish word that an export writes.
import type { Language, PartyType, Unit } from '../../types/records';
import { fold } from '../text';

export type Vocabulary<Key extends string> = Record<Key, string>;

/** Where several columns could be one field, the earlier title wins. */
export const PRODUCT_TITLES = {
  name: 'Name|Ürün adı|product name|item name|stok adı|ürün ismi|malzeme adı|mal adı|adı|ad|isim|title|product|item|ürün|description|açıklama',
  barcode: 'Barcode|Barkod|variant barcode|barkod no|barkodu|ürün barkodu|ean|upc|gtin',
  sku: 'SKU|Stok kodu|variant sku|ürün kodu|product code|item code|stock code|code|kod|kodu|plu',
  unit: 'Unit|Birim|birimi|ölçü birimi|unit of measure|uom',
  price:
    'Price|Satış fiyatı|sale price|sales price|selling price|retail price|variant price|regular price|satış fiyatı 1|satış fiyat|perakende fiyatı|unit price|birim fiyatı|birim fiyat|fiyat|fiyatı|satış',
  cost: 'Cost|Alış fiyatı|cost price|unit cost|default unit cost|cost per item|purchase price|buying price|supply price|alış fiyat|maliyet|alış',
  quantity:
    'Quantity|Miktar|qty|in stock|stock quantity|current quantity|variant inventory qty|on hand|stock|stok miktarı|stok adedi|kalan stok|mevcut stok|miktarı|stok|mevcut|kalan|adet',
  lowStock:
    'Low stock|Kritik stok|low stock threshold|low stock amount|threshold|reorder point|reorder level|min stock|minimum stok|asgari stok|kritik stok miktarı',
  category: 'Category|Kategori|categories|product category|group|department|ürün grubu|grup|grubu|reyon',
  tracked: 'Track stock|Stok takibi|track inventory|tracked',
  warnLow: 'Warn when low|Azalınca uyar|stock alert enabled',
  weighed: 'Sold by weight|Tartılı',
};

export const PARTY_TITLES = {
  type: 'Type|Tür|türü|tip|cari türü|cari tipi',
  name: 'Name|Ad soyad|adı soyadı|full name|customer name|supplier name|müşteri adı|cari adı|cari unvanı|firma adı|tedarikçi adı|unvan|unvanı|isim|adı|ad|customer|supplier|company|müşteri|tedarikçi|toptancı|firma|cari',
  phone:
    'Phone|Telefon|phone number|mobile|telephone|telefon no|telefon numarası|cep telefonu|tel|tel no|gsm|cep',
  balance:
    'Balance|Bakiye|opening balance|açılış bakiyesi|devir|kalan borç|kalan|owes|owed|debt|borç|borcu|veresiye',
  creditLimit: 'Credit limit|Veresiye limiti|kredi limiti|risk limiti|limit',
  note: 'Note|Not|notes|notlar|açıklama',
};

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

export const TOTAL_WORDS = { total: 'total|toplam|totals|grand total|subtotal|sum|genel toplam|ara toplam' };

/** Letters and digits alone, without asides such as "[My Shop]" or "(TL)". */
export const bare = (text: string): string => fold(text).replace(/\[.*?\]|\(.*?\)|[^a-z\d]/g, '');

export const spellings = (list: string): string[] => list.split('|').map(bare);

export const wordFor = <Key extends string>(words: Vocabulary<Key>, key: Key, language: Language): string =>
  words[key].split('|')[language === 'en' ? 0 : 1] ?? key;

const keysOf = <Key extends string>(words: Vocabulary<Key>) => Object.keys(words) as Key[];

/** Makes a function that tells what a cell means. */
export function interpreter<Key extends string>(words: Vocabulary<Key>) {
  const meanings = new Map(keysOf(words).flatMap((key) => spellings(words[key]).map((word) => [word, key])));
  return (cell: string): Key | undefined => meanings.get(bare(cell));
}
