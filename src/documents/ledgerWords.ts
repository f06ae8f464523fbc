// Balances and due dates in words, for screens, statements and reminders.
import type { TFunction } from 'i18next';
import type { Wording } from '@/lib/format';
import { passesLimit } from '@/src/rules/balance';
import { daysBetween } from '@/src/rules/days';
import { overdueOf } from '@/src/rules/dues';
import { goesBack } from '@/src/rules/kinds';
import type { Party } from '@/src/types/parties';
import type { Day, DueTerms, Line, Money, PartyType, ShopRecord } from '@/src/types/records';
import { dotted, methodName, recordTitle } from './recordWords';

const HALF_A_YEAR = 180;

/** A balance is shown without a sign; its direction is said in words. */
export function balanceWords(type: PartyType, balance: Money, { t, format }: Wording) {
  const amount = format.money(Math.abs(balance));
  if (balance > 0) return { amount, words: t(`ledger.${type}.owes`), tone: 'accent', text: amount } as const;
  if (balance === 0) return { amount, words: t('ledger.settled'), tone: 'muted', text: amount } as const;
  const words = t('ledger.inCredit');
  return { amount, words, tone: 'teal', text: `${amount} ${words}` } as const;
}

/** A day inside a phrase, without its year where that goes without saying. */
export function nearDay(day: Day, today: Day, { t, format }: Wording): string {
  if (day === today) return t('ledger.today');
  const whole = format.day(day);
  return Math.abs(daysBetween(day, today)) < HALF_A_YEAR ? whole.slice(0, whole.lastIndexOf(' ')) : whole;
}

/** "Due 6 Feb 2027" or "3 instalments from 6 Feb 2027". Empty without a due date. */
export function termsText({ due, instalments }: DueTerms, { t, format }: Wording): string {
  if (due === null) return '';
  return t(instalments > 1 ? 'ledger.due.split' : 'ledger.due.on', { day: format.day(due), instalments });
}

/** How late a due date is, or when it comes. */
export function dueMark(day: Day, today: Day, wording: Wording) {
  const { t } = wording;
  const days = daysBetween(day, today);
  if (days > 0)
    return {
      label: t(days === 1 ? 'ledger.due.aDayLate' : 'ledger.due.late', { days }),
      tone: 'red',
    } as const;
  if (days === 0) return { label: t('common.today'), tone: 'amber' } as const;
  return { label: nearDay(day, today, wording), tone: 'stone' } as const;
}

/** What the owner should know about a party, the most pressing first. */
export const partyMarks = (party: Party, today: Day, t: TFunction) =>
  [
    party.archived && ({ label: t('ledger.views.archived'), tone: 'stone' } as const),
    overdueOf(party, today) > 0 && ({ label: t('ledger.due.overdue'), tone: 'red' } as const),
    passesLimit(party, party.balance) && ({ label: t('ledger.overLimit'), tone: 'amber' } as const),
  ].filter((mark) => mark !== false);

/** Goods that came off an account were not had on credit, so their method goes unsaid. */
export function ledgerTitle(record: ShopRecord, t: TFunction): string {
  const offAccount = record.method === 'credit' && goesBack(record);
  return dotted(recordTitle(record, t), !offAccount && methodName(record, t));
}

/** None for a bare amount, which would only say the record's total again. */
export const namedLines = ({ lines, discount }: ShopRecord): Line[] =>
  lines.length === 1 && lines[0]?.name === '' && discount === 0 ? [] : lines;
