// A row of cells as what it says about a customer or a supplier. A row that cannot be read is refused.
import type { PartyDetails } from '../../types/drafts';
import type { Day, Money, PartyType } from '../../types/records';
import type { Mark } from '../numbers';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { balanceIn } from './balance';
import { answerIn, codeIn, filledIn, numberIn, read, textIn, type Cells } from './cells';
import { cellDay, type DateOrder } from './dates';
import type { Columns } from './header';
import { BALANCE_FIELDS, TYPE_WORDS, interpreter } from './words';

/** What is blank in the file is left out. */
export interface PartyRow {
  line: number;
  name: string;
  type: PartyType;
  phone?: string;
  balance?: Money;
  since?: Day;
  details: Partial<Omit<PartyDetails, 'id' | 'name' | 'type' | 'phone'>>;
}

interface Reading {
  columns: Columns;
  mark: Mark;
  order: DateOrder;
  /** For a row that names none. */
  type: PartyType;
}

const typeOf = interpreter(TYPE_WORDS);

function nameIn(cell: Cells): string {
  const [name, surname] = [cell('name'), textIn(cell('surname')) ?? ''];
  const whole = checked(schemas.label, name.endsWith(` ${surname}`) ? name : `${name} ${surname}`);
  ensure(whole, 'noName');
  return whole;
}

export function partyRow(line: number, cell: Cells, { columns, mark, order, ...usual }: Reading): PartyRow {
  const name = nameIn(cell);
  const type = read(cell('type'), typeOf, 'badPartyType') ?? usual.type;
  const balance = BALANCE_FIELDS.some(cell) ? balanceIn(cell, mark, type, columns) : undefined;
  return {
    line,
    name,
    type,
    phone: codeIn(cell('phone')),
    balance,
    since: balance ? read(cell('since'), (text) => cellDay(text, order), 'badDate') : undefined,
    details: filledIn({
      note: cell('note') || undefined,
      creditLimit: numberIn(cell('creditLimit'), mark, 2),
      termDays: numberIn(cell('termDays'), mark, 0),
      wholesale: answerIn(cell('wholesale')),
    }),
  };
}
