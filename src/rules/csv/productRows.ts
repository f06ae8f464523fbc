// Rows of cells as what they say about products. A row that cannot be read is refused.
import type { ProductDraft } from '../../types/drafts';
import type { FamilyMember, Pack } from '../../types/products';
import type { Quantity } from '../../types/records';
import { distinct, obtain } from '../collections';
import { memberName } from '../family';
import { ONE } from '../money';
import type { Mark } from '../numbers';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { caseKey, codesOf } from '../text';
import { splitWord } from './amounts';
import { answerIn, codeIn, filledIn, numberIn, read, textIn, type Cells } from './cells';
import { sizeAndColour } from './options';
import { unitOf } from './words';

/** What is blank in the file is left out. */
export interface ProductRow {
  line: number;
  name?: string;
  /** Barcodes first. */
  codes: string[];
  sku?: string;
  quantity?: Quantity;
  pack: Partial<Pack>;
  /** `style` tells the file's families apart. */
  member?: Pick<FamilyMember, 'name' | 'size' | 'colour'> & { style: string };
  details: Partial<Omit<ProductDraft, 'id' | 'name' | 'codes' | 'pack' | 'family' | 'startingQuantity'>>;
}

/** An export gives each further code a line. By hand, barcodes are often listed in one. */
const BETWEEN_CODES = /\n|(?<=\d{8})[,;|/ ]{1,3}(?=\d{8})/;

const codesIn = (cell: string) => (cell ? cell.split(BETWEEN_CODES).map((code) => codeIn(code) ?? null) : []);

function memberIn(cell: Cells, name: string): ProductRow['member'] {
  const written = sizeAndColour(cell);
  const [size = null, colour = null] = [textIn(written.size), textIn(written.colour)];
  return size || colour ? { name, size, colour, style: caseKey(`${cell('handle')}\t${name}`) } : undefined;
}

export function productRow(line: number, cell: Cells, mark: Mark): ProductRow {
  const money = (field: Parameters<Cells>[0]) => numberIn(cell(field), mark, 2);
  const title = checked(schemas.label, cell('name')) || undefined;
  const member = title === undefined ? undefined : memberIn(cell, title);
  const sku = codeIn(cell('sku'));
  const codes = distinct([...codesIn(cell('barcode')), ...codesIn(cell('otherCodes')), sku ?? null]);
  ensure(title ?? codes[0], 'noName');
  const { figure, meaning: countedIn } = splitWord(cell('quantity'), unitOf);
  const unit = read(cell('unit'), unitOf, 'badUnit') ?? (answerIn(cell('weighed')) ? 'kg' : countedIn);
  ensure(countedIn === undefined || countedIn === unit, 'otherUnit', cell('quantity'));
  // Tills write 0 for a blank cost or second price, and a pack of 0 or 1 for no pack.
  const pack = { price: money('packPrice') || undefined, code: codeIn(cell('packCode')) };
  const size = numberIn(cell('packSize'), mark, 3) || undefined;
  return {
    line,
    name: member ? memberName(member) : title,
    codes,
    sku,
    quantity: numberIn(figure, mark, 3),
    pack: size === ONE && !pack.price && !pack.code ? {} : filledIn({ ...pack, size }),
    member,
    details: filledIn({
      unit,
      salePrice: money('price'),
      costPrice: money('cost') || undefined,
      wholesalePrice: money('wholesalePrice') || undefined,
      lowStock: numberIn(cell('lowStock'), mark, 3),
      category: textIn(cell('category')),
      tracked: answerIn(cell('tracked')),
      warnLow: answerIn(cell('warnLow')),
      pinned: answerIn(cell('pinned')),
    }),
  };
}

/** The stock codes that several sizes of one style share. Such a code is the style's, and no product's. */
function styleCodes(rows: ProductRow[]): Set<string | undefined> {
  const firstRows = new Map<string, ProductRow>();
  const shared = rows.filter((row) => {
    const first = row.member && row.sku !== undefined ? obtain(firstRows, row.sku, () => row) : row;
    return first.member?.style === row.member?.style && first.name !== row.name;
  });
  return new Set(shared.map((row) => row.sku));
}

/** Adds a row with one more barcode to the product's first row, whose stock and details stand. */
function join(first: ProductRow, row: ProductRow) {
  const agrees = (field: 'salePrice' | 'unit') =>
    (row.details[field] ?? first.details[field]) === (first.details[field] ?? row.details[field]);
  ensure(agrees('salePrice') && agrees('unit'), 'rowsDisagree');
  first.codes = checked(schemas.codes, [...first.codes.filter((code) => code !== row.sku), ...row.codes]);
  first.quantity ??= row.quantity;
  first.details = { ...row.details, ...first.details };
}

/** Makes a function that takes the rows in order, and gives null for one that joins an earlier row. */
export function rowJoiner(rows: ProductRow[]) {
  const ofStyles = styleCodes(rows);
  const holders = new Map<string | undefined, ProductRow>();
  return (given: ProductRow): ProductRow | null => {
    const row = ofStyles.has(given.sku)
      ? { ...given, sku: undefined, codes: given.codes.filter((code) => code !== given.sku) }
      : given;
    const holder = holders.get(row.sku);
    const first = holder && caseKey(holder.name ?? '') === caseKey(row.name ?? '') ? holder : undefined;
    const codes = codesOf(row);
    const repeated = codes.filter((code) => holders.has(code));
    const clash =
      repeated.length === codes.length ? codes[0] : repeated.find((code) => holders.get(code) !== first);
    ensure(clash === undefined, 'repeatedCode', clash);
    if (first) join(first, row);
    for (const code of codes) holders.set(code, first ?? row);
    return first ? null : row;
  };
}
