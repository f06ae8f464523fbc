// Which row is the header, and which field each of its columns holds.
import type { PartyType } from '../../types/records';
import { LIMITS } from '../limits';
import { isNumber } from './amounts';
import {
  PARTY_TITLES,
  PRODUCT_TITLES,
  bare,
  debitOrCredit,
  spellings,
  squeezed,
  type CsvField,
} from './words';

export type ImportKind = 'products' | 'parties';

/** Each field's column, counted from 0. Null is the owner's word that the file has none. */
export interface Columns extends Partial<Record<CsvField, number | null>> {
  /** The owner's word on whether the balance columns run the other way round. */
  reversed?: Partial<Record<PartyType, boolean>>;
}

export const MOST_COLUMNS = 200;
export const HEADER_WITHIN = 30;
const MOST_CAPTIONS = 3;
const SAMPLE = 100;

/** Titles of columns whose numbers are not money. */
const NUMBERING = /^$|^(sira|tel|phone|fa[kx]|gsm|tc|vkn|zip)|(no|nr|numarasi|number|id|kodu?|code)$/;
const CLOSING = /bakiye|balance/;
/** What a database puts around a title, as in "product_price" and "Adi_1". */
const AFFIXES = /^(product|item|urun)|1$/g;

function vocabulary(titles: Partial<Record<CsvField, string>>) {
  const fields = Object.entries(titles).map(([field, list]) => [field as CsvField, spellings(list)] as const);
  return { fields, known: new Set(fields.flatMap(([, list]) => list)) };
}

const TITLES = { products: vocabulary(PRODUCT_TITLES), parties: vocabulary(PARTY_TITLES) };

export const fieldsOf = (kind: ImportKind): CsvField[] => TITLES[kind].fields.map(([field]) => field);

/** An aside counts where it changes the meaning, as in "Price (cost)". */
const spelled = (cells: string[], kind: ImportKind) =>
  cells.slice(0, MOST_COLUMNS).map((cell) => {
    const title = cell.slice(0, LIMITS.name);
    const plain = bare(title);
    const forms = [squeezed(title), plain, plain.replace(AFFIXES, '')];
    return forms.find((form) => TITLES[kind].known.has(form)) ?? plain;
  });

/** The columns that could be each field. No title of a price outranks another: the wrong one sells at a loss. */
function candidates(cells: string[], kind: ImportKind): Map<CsvField, number[]> {
  const titles = spelled(cells, kind);
  const found = new Map<CsvField, number[]>();
  if (!titles.some((title) => TITLES[kind].known.has(title))) return found;
  for (const [field, list] of TITLES[kind].fields) {
    const present = list.filter((spelling) => titles.includes(spelling));
    const best = field === 'price' ? present : present.slice(0, 1);
    const places = titles.flatMap((title, column) => (best.includes(title) ? [column] : []));
    if (places.length > 0) found.set(field, places);
  }
  return found;
}

const filled = (cells: string[]) => cells.filter((cell) => cell.trim() !== '');

function areCaptions(rows: string[][]): boolean {
  const widths = rows.map((cells) => filled(cells).length).filter(Boolean);
  return widths.length <= MOST_CAPTIONS && widths.every((width) => width === 1);
}

/** The row in which most titles are known, and how well. Its index is -1 if there is none. */
export function findHeader(rows: string[][], kind: ImportKind) {
  let best = { index: -1, score: 0 };
  for (const [index, cells] of rows.slice(0, HEADER_WITHIN).entries()) {
    const fields = candidates(cells, kind);
    // One known word far down the file is more likely data than a header.
    const isHeader = fields.size > 1 || (fields.size === 1 && areCaptions(rows.slice(0, index)));
    // Among equals, the row that names the name column wins, and then the wider one.
    const score = 2 * fields.size + Number(fields.has('name')) - 1 / (cells.length + 1);
    if (isHeader && score > best.score) best = { index, score };
    // A wider table further down must not hide the first one.
    if (startsTable(cells, kind) && fields.has('name') && rows[index + 1]?.some(isNumber)) break;
  }
  return best;
}

/** Whether a row below the header is the header of another table. */
export function startsTable(cells: string[], kind: ImportKind): boolean {
  if (cells.some((cell) => /\d/.test(cell))) return false;
  const known = candidates(cells, kind).size;
  return known > 1 && known > (2 / 3) * filled(cells).length;
}

type Has = (field: CsvField) => boolean;
/** Whether a column of unknown title has such a cell. */
type Holds = (test: (cell: string) => unknown) => boolean;

/** A list of codes needs no names, and a list of costs no prices, unless a column of unknown title may hold them. */
function unsureOfProducts(has: Has, holds: Holds): CsvField[] {
  const nameless = (has('barcode') || has('sku')) && !holds((cell) => !isNumber(cell));
  const priceless = (has('cost') || has('wholesalePrice')) && !holds(isNumber);
  return [
    ...(has('name') || nameless ? [] : ['name' as const]),
    ...(has('price') || priceless ? [] : ['price' as const]),
  ];
}

/** The fields that a column of unknown title may hold, and without which the balances would be wrong. */
function unsureOfBalances(has: Has, holds: Holds): CsvField[] {
  const owed = [has('debit'), has('credit')].filter(Boolean).length;
  if (owed === 2) return [];
  const fields: CsvField[] = !has('side') && holds(debitOrCredit) ? ['side'] : [];
  if (has('balance') || !holds(isNumber)) return fields;
  if (has('paid')) return [...fields, owed === 0 ? 'debit' : 'balance'];
  return [...fields, owed === 0 ? 'balance' : 'paid'];
}

function overlooked(titles: string[], rows: string[][], kind: ImportKind, columns: Columns): CsvField[] {
  const unknown = spelled(titles, kind).flatMap((title, column) =>
    TITLES[kind].known.has(title) || (titles[column] && NUMBERING.test(title)) ? [] : [column],
  );
  const sampleOf = (column: number) => rows.filter((cells) => cells[column]).slice(0, SAMPLE);
  const holds: Holds = (test) =>
    unknown.some((column) => sampleOf(column).some((cells) => test(cells[column] ?? '')));
  const has: Has = (field) => columns[field] !== undefined;
  return kind === 'products' ? unsureOfProducts(has, holds) : unsureOfBalances(has, holds);
}

/** The columns that the titles settle, and the fields that the owner must be asked about. */
export function matchColumns(titles: string[], rows: string[][], kind: ImportKind) {
  const columns: Columns = {};
  const unsure: CsvField[] = [];
  for (const [field, places] of candidates(titles, kind)) {
    if (places.length === 1) columns[field] = places[0];
    else unsure.push(field);
  }
  // A "Debit balance" already holds what was brought forward and what was paid.
  if ([columns.debit, columns.credit].some((column) => CLOSING.test(squeezed(titles[column ?? -1] ?? '')))) {
    delete columns.carried;
    delete columns.paid;
  }
  if (columns.packSize === undefined) {
    delete columns.packPrice;
    delete columns.packCode;
  }
  return { columns, unsure: [...unsure, ...overlooked(titles, rows, kind, columns)] };
}
