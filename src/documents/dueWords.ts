// Due dates in words, for screens, statements and reminders.
import type { Wording } from '@/lib/format';
import type { DueTerms } from '@/src/types/records';

/** "Due 6 Feb 2027" or "3 instalments from 6 Feb 2027". Empty without a due date. */
export function termsText({ due, instalments }: DueTerms, { t, format }: Wording): string {
  if (due === null) return '';
  return t(instalments > 1 ? 'ledger.due.split' : 'ledger.due.on', { day: format.day(due), instalments });
}
