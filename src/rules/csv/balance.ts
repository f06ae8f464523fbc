// A party's balance, from the columns that notebooks and accounting programs keep it in.
import type { Money, PartyType } from '../../types/records';
import type { Mark } from '../numbers';
import { ensure } from '../refusal';
import { splitWord } from './amounts';
import { numberIn, read, type Cells } from './cells';
import type { Columns } from './header';
import { debitOrCredit, type CsvField } from './words';

/** Above zero when a customer owes the shop, or the shop owes a supplier. */
export function balanceIn(cell: Cells, mark: Mark, type: PartyType, columns: Columns): Money {
  const has = (field: CsvField) => typeof columns[field] === 'number';
  const amount = (field: CsvField) => numberIn(splitWord(cell(field), debitOrCredit).figure, mark, 2) ?? 0;
  // In bookkeeping a debit is owed to the shop, whoever the party is.
  const fromDebit = (debit: Money) => (type === 'customer' ? debit : 0 - debit);
  const turned = (balance: Money) => (columns.reversed?.[type] ? 0 - balance : balance);

  /** An amount marked Dr or Cr, in its own cell or in `markCell`. */
  function marked(field: CsvField, markCell = ''): Money | undefined {
    const size = Math.abs(amount(field));
    if (size === 0) return undefined;
    const side = splitWord(cell(field), debitOrCredit).meaning ?? read(markCell, debitOrCredit, 'badSide');
    return side && fromDebit(side === 'debit' ? size : -size);
  }

  const outstanding = (field: CsvField) => marked(field, cell('side')) ?? amount(field);
  const lessPaid = (owed: Money) => turned(owed) - Math.abs(amount('paid'));

  // Alone, "Borç" and "Alacak" are two views of one debt.
  if (!has('debit') || !has('credit')) {
    if (has('paid') ? cell('balance') !== '' : has('balance')) return turned(outstanding('balance'));
    return lessPaid(outstanding('carried') + outstanding('debit') + outstanding('credit'));
  }

  const stated = marked('balance', cell('side'));
  if (stated !== undefined) return turned(stated);
  const carried = marked('carried') ?? fromDebit(amount('carried'));
  const balance = lessPaid(carried + fromDebit(amount('debit') - Math.abs(amount('credit'))));
  const size = Math.abs(cell('balance') === '' ? balance : amount('balance'));
  ensure(size === Math.abs(balance), 'balanceDisagrees', cell('balance'));
  return balance;
}
