// Which records a list behind a report holds, and how much of each one it is about.
import type { RecordQuery } from '../types/queries';
import type { Money, RecordKind, ShopRecord } from '../types/records';
import type { RecordSubject } from '../types/reports';
import { sumOf } from './collections';
import { kindsBehind } from './figures';
import { VOIDABLE_KINDS, kindOf, kindsWhere } from './kinds';

/** Behind a sum are the standing records alone. A list that the owner keeps shows the voided ones too. */
export function filterFor(subject: RecordSubject): Partial<RecordQuery> & { kinds: RecordKind[] } {
  switch (subject.about) {
    case 'hour':
      return { kinds: kindsBehind('sales'), standingOnly: true, hour: subject.hour };
    case 'product':
      return { kinds: kindsWhere(({ sold }) => sold), standingOnly: true, sold: subject.id };
    case 'customer':
    case 'supplier':
      return {
        kinds: kindsWhere(({ party, volume }) => party === subject.about && volume),
        standingOnly: true,
        partyId: subject.id ?? undefined,
        withoutParty: subject.id === null,
      };
    case 'anything':
      return { kinds: VOIDABLE_KINDS, standingOnly: true };
    case 'incomeAndExpenses':
      return { kinds: [...kindsBehind('expenses'), ...kindsBehind('income')] };
    case 'counts':
      return { kinds: ['drawer'] };
  }
}

/** With its sign, so that the list adds up to the row that opened it. */
export function partAbout(subject: RecordSubject, record: ShopRecord): Money {
  const { sold, volume, figures } = kindOf(record);
  switch (subject.about) {
    case 'product':
      return sold * sumOf(record.lines, (line) => (line.productId === subject.id ? line.net : 0));
    case 'customer':
    case 'supplier':
      return volume * record.total;
    case 'incomeAndExpenses':
      return figures.expenses ? -record.total : record.total;
    default:
      return record.total;
  }
}
