import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { optionalNumber, pastDay } from '@/src/rules/fields';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { PartyDraft } from '@/src/types/drafts';
import type { Debt, Party } from '@/src/types/parties';
import type { Day, PartyType } from '@/src/types/records';
import type { Language } from '@/src/types/settings';

export interface PartyFacts {
  party: Party;
  locked: boolean;
  opening: Debt | null;
}

export const partyFields = (language: Language, today: Day) =>
  schemas.partyDetails.omit({ id: true }).extend({
    creditLimit: optionalNumber('money', schemas.total, language),
    termDays: z
      .string()
      .trim()
      .regex(/^\d*$/, schemas.says('badTerm'))
      .transform((text) => (text === '' ? null : Number(text)))
      .pipe(schemas.termDays.nullable()),
    opening: optionalNumber('money', schemas.total, language),
    inCredit: z.boolean(),
    openingDay: pastDay(today),
  });

type Fields = ReturnType<typeof partyFields>;

export type PartyForm = UseFormReturn<z.input<Fields>, unknown, z.output<Fields>>;

export const EDITED = { shouldDirty: true };

export function firstValues(
  facts: PartyFacts | null,
  type: PartyType,
  language: Language,
  today: Day,
): z.input<Fields> {
  const party = facts?.party;
  const opening = facts?.opening;
  return {
    type: party?.type ?? type,
    name: party?.name ?? '',
    phone: party?.phone ?? '',
    note: party?.note ?? '',
    wholesale: party?.wholesale ?? false,
    termDays: String(party?.termDays ?? ''),
    creditLimit: plainMoney(party?.creditLimit ?? null, language),
    opening: opening ? plainMoney(Math.abs(opening.amount), language) : '',
    inCredit: (opening?.amount ?? 0) < 0,
    openingDay: opening && !facts.locked ? opening.day : today,
  };
}

export function partyDraftOf(id: string, values: z.output<Fields>, locked: boolean): PartyDraft {
  const { opening, inCredit, openingDay, creditLimit, ...details } = values;
  const amount = opening ?? 0;
  return {
    ...details,
    id,
    creditLimit: details.type === 'customer' ? creditLimit : null,
    wholesale: details.type === 'customer' && details.wholesale,
    opening: locked ? undefined : { amount: inCredit ? 0 - amount : amount, day: openingDay },
  };
}
