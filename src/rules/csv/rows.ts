// One row of cells as a product or a party. A row that cannot be one is refused.
import type { PartyDraft, ProductDraft } from '../../types/drafts';
import type { Problem } from '../../types/problems';
import type { Money, PartyType } from '../../types/records';
import { ONE, fitsUnit } from '../money';
import type { Mark } from '../numbers';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { cellNumber } from './amounts';
import { ANSWER_WORDS, TOTAL_WORDS, TYPE_WORDS, UNIT_WORDS, interpreter, type CsvField } from './words';

/** A row's cell for a field; blank when the field has no column. */
export type Cells = (field: CsvField) => string;

export interface ProductRow {
  /** The product, if it is new. */
  fresh: Omit<ProductDraft, 'id'>;
  /** What the row changes in a product that exists. A blank cell changes nothing. */
  stated: Partial<ProductDraft>;
}

export interface PartyRow extends Omit<PartyDraft, 'id' | 'opening'> {
  opening: Money;
}

const unitOf = interpreter(UNIT_WORDS);
const answerOf = interpreter(ANSWER_WORDS);
const typeOf = interpreter(TYPE_WORDS);
const totalOf = interpreter(TOTAL_WORDS);

/** What Excel makes of a long barcode, such as 8,69E+12. The digits are gone for good. */
const RUINED = /^\d([.,]\d+)?E\+\d+$/i;
const NOTHING = /^[-–—]?$/;

const freshProduct = schemas.productDraft.omit({ id: true });
const freshParty = schemas.partyDetails.omit({ id: true }).extend({ opening: schemas.signedTotal });

/** Undefined for a blank cell. */
function read<Value>(cell: string, meaning: (cell: string) => Value | null | undefined, problem: Problem) {
  if (NOTHING.test(cell)) return undefined;
  const value = meaning(cell);
  ensure(value !== null && value !== undefined, problem, cell);
  return value;
}

const numberIn = (cell: string, mark: Mark, places: number) =>
  read(cell, (text) => cellNumber(text, mark, places), 'badNumber');

function answerIn(cell: string): boolean | undefined {
  const answer = read(cell, answerOf, 'badYesNo');
  return answer && answer === 'yes';
}

function textIn(cell: string): string | undefined {
  return NOTHING.test(cell) ? undefined : cell;
}

function codeIn(cell: string): string | undefined {
  ensure(!RUINED.test(cell), 'ruinedCode', cell);
  return textIn(cell);
}

function nameIn(cell: Cells, hasIdentity: boolean): string {
  ensure(cell('name') !== '', 'noName');
  ensure(hasIdentity || !totalOf(cell('name')), 'totalRow');
  return cell('name');
}

export function productRow(cell: Cells, mark: Mark): ProductRow {
  const name = nameIn(cell, cell('barcode') + cell('sku') + cell('unit') !== '');
  const salePrice = numberIn(cell('price'), mark, 2);
  ensure(salePrice !== undefined, 'noPrice');
  const quantity = numberIn(cell('quantity'), mark, 3) ?? 0;
  const values: Partial<ProductDraft> = {
    name,
    salePrice,
    code: codeIn(cell('barcode')) ?? codeIn(cell('sku')),
    unit: read(cell('unit'), unitOf, 'badUnit') ?? (answerIn(cell('weighed')) ? 'kg' : undefined),
    costPrice: numberIn(cell('cost'), mark, 2),
    lowStock: numberIn(cell('lowStock'), mark, 3),
    category: textIn(cell('category')),
    tracked: answerIn(cell('tracked')),
    warnLow: answerIn(cell('warnLow')),
  };
  const stated = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
  const fresh = checked(freshProduct, {
    code: null,
    unit: quantity % ONE === 0 ? 'piece' : 'kg',
    costPrice: null,
    lowStock: null,
    category: null,
    tracked: true,
    warnLow: true,
    startingQuantity: values.tracked === false ? 0 : quantity,
    ...stated,
  });
  ensure(fitsUnit(fresh.startingQuantity ?? 0, fresh.unit), 'badCount', cell('quantity'));
  return { fresh, stated };
}

export const partyRow = (cell: Cells, mark: Mark, type: PartyType): PartyRow =>
  checked(freshParty, {
    name: nameIn(cell, cell('phone') + cell('type') !== ''),
    type: read(cell('type'), typeOf, 'badPartyType') ?? type,
    phone: codeIn(cell('phone')) ?? null,
    note: cell('note'),
    creditLimit: numberIn(cell('creditLimit'), mark, 2) ?? null,
    opening: numberIn(cell('balance'), mark, 2) ?? 0,
  });
