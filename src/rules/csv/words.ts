// The words of a CSV file. Each list starts with the English and the Turkish word that an export writes.
import type { PartyType, Unit } from '../../types/records';
import type { Language } from '../../types/settings';
import { LIMITS } from '../limits';
import { fold } from '../text';

export type Vocabulary<Key extends string> = Record<Key, string>;

const CURRENCY_TITLES = 'Currency|Para birimi|döviz|döviz cinsi|döviz türü';

/** Where several columns could be one field, the earlier title wins, except for the price. */
export const PRODUCT_TITLES = {
  name: 'Name|Ürün adı|product name|item name|stok adı|ürün ismi|malzeme adı|mal adı|adı|ad|isim|title|product|item|ürün|description|açıklama',
  barcode: 'Barcode|Barkod|variant barcode|barkod no|barkodu|ürün barkodu|ean|upc|gtin',
  sku: 'SKU|Stok kodu|variant sku|ürün kodu|product code|item code|stock code|code|kod|kodu|plu',
  otherCodes: 'Other codes|Diğer kodlar|other barcodes|diğer barkodlar|barcode 2|barkod 2',
  unit: 'Unit|Birim|birimi|ölçü birimi|unit of measure|uom',
  price:
    'Price|Satış fiyatı|sale price|sales price|selling price|retail price|variant price|regular price|satış fiyatı 1|satış fiyat|perakende fiyatı|unit price|birim fiyatı|birim fiyat|fiyat|fiyatı|satış|price retail|price sale|fiyat satış|new price|yeni fiyat|güncel fiyat|kdv dahil fiyat',
  cost: 'Cost|Alış fiyatı|cost price|unit cost|default unit cost|cost per item|purchase price|buying price|supply price|alış fiyat|maliyet|alış|geliş fiyatı|price cost|fiyat alış',
  wholesalePrice: 'Wholesale price|Toptan fiyatı|toptan fiyat|toptan satış fiyatı',
  quantity:
    'Quantity|Miktar|qty|in stock|stock quantity|current quantity|variant inventory qty|on hand|stock|stok miktarı|stok adedi|kalan stok|mevcut stok|miktarı|stok|mevcut|kalan|bakiye|adet',
  lowStock:
    'Low stock|Kritik stok|low stock threshold|low stock amount|threshold|reorder point|reorder level|min stock|minimum stok|asgari stok|kritik stok miktarı',
  category: 'Category|Kategori|categories|product category|group|department|ürün grubu|grup|grubu|reyon',
  size: 'Size|Beden|bedeni',
  colour: 'Colour|Renk|color|rengi|colours|colors',
  handle: 'Handle|url handle',
  option1Name: 'Option 1 name|Seçenek 1 adı|option name 1',
  option1: 'Option 1 value|Seçenek 1 değeri|option value 1|option 1|seçenek 1',
  option2Name: 'Option 2 name|Seçenek 2 adı|option name 2',
  option2: 'Option 2 value|Seçenek 2 değeri|option value 2|option 2|seçenek 2',
  option3Name: 'Option 3 name|Seçenek 3 adı|option name 3',
  option3: 'Option 3 value|Seçenek 3 değeri|option value 3|option 3|seçenek 3',
  packSize: 'Units in a case|Koli içi miktar|units per pack|units per case|koli içi adet|koli içi',
  packPrice: 'Case price|Koli fiyatı|pack price',
  packCode: 'Case barcode|Koli barkodu|pack code|pack barcode',
  tracked: 'Track stock|Stok takibi|track inventory|tracked',
  warnLow: 'Warn when low|Azalınca uyar|stock alert enabled',
  pinned: 'Pinned|Sabitlenmiş',
  weighed: 'Sold by weight|Tartılı',
  currency: CURRENCY_TITLES,
};

/** Only the app's own ledger has this title. */
export const OWED_SINCE = 'Owed since|Borç başlangıcı';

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
  since: `${OWED_SINCE}|debt date|borç tarihi|veresiye tarihi|opening date|devir tarihi|since|date|tarih|tarihi|işlem tarihi|invoice date|fatura tarihi`,
  currency: CURRENCY_TITLES,
  creditLimit: 'Credit limit|Veresiye limiti|kredi limiti|risk limiti|limit',
  termDays: 'Days to pay|Vade günü|term days|payment days|vade gün',
  wholesale: 'Wholesale|Toptan müşteri|wholesale customer',
  note: 'Note|Not|notes|notlar|açıklama',
};

export type ProductField = keyof typeof PRODUCT_TITLES;
export type PartyField = keyof typeof PARTY_TITLES;
export type CsvField = ProductField | PartyField;

export const BALANCE_FIELDS: CsvField[] = ['balance', 'carried', 'debit', 'credit', 'paid'];
/** Money that has two decimals at most, which an average cost need not. */
export const AMOUNT_FIELDS: CsvField[] = [
  'price',
  'wholesalePrice',
  'packPrice',
  'creditLimit',
  ...BALANCE_FIELDS,
];
export const MONEY_FIELDS: CsvField[] = [...AMOUNT_FIELDS, 'cost'];
export const NUMBER_FIELDS: CsvField[] = [...MONEY_FIELDS, 'quantity', 'lowStock', 'packSize', 'termDays'];

export const UNIT_WORDS: Vocabulary<Unit> = {
  piece:
    'piece|adet|pieces|pc|pcs|each|ea|unit|item|ad|adt|tane|paket|pk|pack|şişe|bottle|çuval|sack|demet|bağ|bunch|torba|poşet|bag|çift|pair|takım|set|top|rulo|roll|teneke|tin|can|kavanoz|jar|bidon|tüp|kalıp|deste|düzine|dozen|porsiyon|portion|dilim|slice|bardak|fincan|cup',
  kg: 'kg|kg|kgs|kilo|kilogram',
  litre: 'litre|litre|litres|liter|liters|l|lt|ltr',
  metre: 'metre|metre|metres|meter|meters|m|mt',
  box: 'box|kutu|boxes|case|carton|koli|karton|kasa|crate|viyol|tray',
};

export const ANSWER_WORDS = { yes: 'yes|evet|y|e|true|doğru|var|1', no: 'no|hayır|n|h|false|yanlış|yok|0' };

export const TYPE_WORDS: Vocabulary<PartyType> = {
  customer: 'customer|müşteri|client|alıcı',
  supplier: 'supplier|toptancı|vendor|tedarikçi|satıcı',
};

const SIDE_WORDS = { debit: 'debit|borç|dr|d|b|borçlu', credit: 'credit|alacak|cr|c|a|alacaklı' };

const MONTH_WORDS = {
  1: 'jan|oca',
  2: 'feb|şub',
  3: 'mar',
  4: 'apr|nis',
  5: 'may',
  6: 'jun|haz',
  7: 'jul|tem',
  8: 'aug|ağu',
  9: 'sep|eyl',
  10: 'oct|eki',
  11: 'nov|kas',
  12: 'dec|ara',
};

/** Letters and digits alone. */
export const squeezed = (text: string): string => fold(text).replace(/[^a-z\d]/g, '');

/** Letters and digits alone, without asides such as "[My Shop]" or "(TL)". */
export const bare = (text: string): string =>
  fold(text.slice(0, LIMITS.name)).replace(/\[.*?\]|\(.*?\)|[^a-z\d]/g, '');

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
export const debitOrCredit = interpreter(SIDE_WORDS, squeezed);
export const monthOf = interpreter<string>(MONTH_WORDS, (word) => bare(word).slice(0, 3));

/** "Total" and "Toplam" also start the names of firms and goods, so only certain words may follow them. */
const TOTAL =
  /(\b(toplam(i|lar)?|yekun)|^\W*(grand |sub-? ?)?(totals?|sum))([^a-z]+(owed|owing|due|debts?|balances?|outstanding|receivables?|payables?|amount|value|stock|items|products|customers|suppliers|of|for|all|tl|(borc|alacak|bakiye|veresiye|tutar|miktar|stok|deger|urun|kalem|ade[dt]|kayit|kisi|hesap|cari|musteri|tedarikci|toptanci|sayi|kalan|odenen|tahsilat|satis|maliyet|fiyat)(l[ae]r)?(s?[iu])?))*[^a-z]*(\(.*\)\W*)?$/;
const FOOTER =
  /^(page|sayfa)\W*\d|^(printed|generated|exported) (on|by|at|\d)|^(rapor|yazdirma) tarihi|^(date|report date|printed|tarih|notes?|not|source|kaynak|hazirlayan|kayit sayisi) ?:|^\d+ (records|rows|kayit|kisi)\b|^[-=_*.`~ ]+$/;

export const isTotal = (text: string): boolean => TOTAL.test(fold(text.slice(0, LIMITS.name)));
export const isFooter = (text: string): boolean => FOOTER.test(fold(text.slice(0, LIMITS.name)));
