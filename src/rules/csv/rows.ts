// One row of cells as a product or a party. A row that cannot be one is refused.
import type { PartyDraft, ProductDraft } from '../../types/drafts';
import type { Money, PartyType } from '../../types/records';
import { PLAIN_PARTY, PLAIN_PRODUCT } from '../blanks';
import { ONE, fitsUnit } from '../money';
import type { Mark } from '../numbers';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { splitWord } from './amounts';
import { balanceIn } from './balance';
import { isBlank, numberIn, read, type Cells } from './cells';
import type { Columns } from './header';
import { ANSWER_WORDS, TYPE_WORDS, interpreter, unitOf } from './words';

export interface ProductRow {
  /** The product, if it is new. */
  fresh: Omit<ProductDraft, 'id'>;
  /** What the row changes in a product that exists. A blank cell changes nothing. */
  stated: Partial<ProductDraft>;
}

export interface PartyRow extends Omit<PartyDraft, 'id' | 'opening'> {
  opening: Money;
}

const answerOf = interpreter(ANSWER_WORDS);
const typeOf = interpreter(TYPE_WORDS);

/** What Excel makes of a long barcode, such as 8,69E+12. The digits are gone for good. */
const RUINED = /^\d([.,]\d+)?E\+\d+$/i;

const freshProduct = schemas.productDraft.omit({ id: true });
const freshParty = schemas.partyDetails.omit({ id: true }).extend({ opening: schemas.signedTotal });

function answerIn(cell: string): boolean | undefined {
  const answer = read(cell, answerOf, 'badYesNo');
  return answer && answer === 'yes';
}

function textIn(cell: string): string | undefined {
  return isBlank(cell) ? undefined : cell;
}

function codeIn(cell: string): string | undefined {
  ensure(!RUINED.test(cell), 'ruinedCode', cell);
  return textIn(cell);
}

function nameIn(cell: Cells): string {
  const [name, surname] = [cell('name'), textIn(cell('surname')) ?? ''];
  ensure(name + surname !== '', 'noName');
  return name.endsWith(` ${surname}`) ? name : `${name} ${surname}`.trim();
}

export function productRow(cell: Cells, mark: Mark): ProductRow {
  const name = nameIn(cell);
  const salePrice = numberIn(cell('price'), mark, 2);
  ensure(salePrice !== undefined, 'noPrice');
  const { figure, meaning: countedIn } = splitWord(cell('quantity'), unitOf);
  const quantity = numberIn(figure, mark, 3) ?? 0;
  const unit = read(cell('unit'), unitOf, 'badUnit') ?? (answerIn(cell('weighed')) ? 'kg' : countedIn);
  ensure(countedIn === undefined || countedIn === unit, 'otherUnit', cell('quantity'));
  const code = codeIn(cell('barcode')) ?? codeIn(cell('sku'));
  const values: Partial<ProductDraft> = {
    name,
    salePrice,
    codes: code === undefined ? undefined : [code],
    unit,
    costPrice: numberIn(cell('cost'), mark, 2),
    lowStock: numberIn(cell('lowStock'), mark, 3),
    category: textIn(cell('category')),
    tracked: answerIn(cell('tracked')),
    warnLow: answerIn(cell('warnLow')),
  };
  const stated = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
  const fresh = checked(freshProduct, {
    ...PLAIN_PRODUCT,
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

export function partyRow(cell: Cells, mark: Mark, usualType: PartyType, columns: Columns): PartyRow {
  const name = nameIn(cell);
  const type = read(cell('type'), typeOf, 'badPartyType') ?? usualType;
  return checked(freshParty, {
    ...PLAIN_PARTY,
    name,
    type,
    phone: codeIn(cell('phone')) ?? null,
    note: cell('note'),
    creditLimit: numberIn(cell('creditLimit'), mark, 2) ?? null,
    opening: balanceIn(cell, mark, type, columns),
  });
}
