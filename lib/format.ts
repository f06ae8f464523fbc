import type { TFunction } from 'i18next';
import { clockTime, dayOf } from '@/src/rules/days';
import { distinct } from '@/src/rules/collections';
import { ONE, isWeighed } from '@/src/rules/money';
import { formatMoney, plainQuantity } from '@/src/rules/numbers';
import type { Day, Money, Quantity, Unit } from '@/src/types/records';
import type { Language } from '@/src/types/settings';
import { common } from './i18n/common';
import { kit } from './i18n/kit';
import { packWords, pluralUnits, units } from './i18n/terms';

/** Values as the owner reads them, in one language and currency. */
export interface Format {
  language: Language;
  currency: string;
  money(amount: Money): string;
  /** "2.5 kg", or the bare number without a unit. */
  qty(quantity: Quantity, unit?: Unit): string;
  /** "2 cases + 5". Without a pack, or short of a whole one, it is the plain quantity. */
  packs(quantity: Quantity, packSize: Quantity | null | undefined, unit: Unit): string;
  /** "₺450.00", or "₺450.00 – ₺520.00" if the two differ. */
  moneyRange(lowest: Money, highest: Money): string;
  /** "6 Jan 2027". */
  day(day: Day): string;
  weekday(day: Day): string;
  time: typeof clockTime;
  /** "6 Jan 2027 14:05", from an ISO time. */
  moment(time: string): string;
}

/** What puts a record or a report into words. */
export interface Wording {
  t: TFunction;
  format: Format;
}

export function createFormat(language: Language, currency: string): Format {
  const months = common[language].months.split(' ');
  const format: Format = {
    language,
    currency,
    money: (amount) => formatMoney(amount, currency, language),
    qty: (quantity, unit) => {
      const words = Math.abs(quantity) === ONE ? units : pluralUnits;
      return plainQuantity(quantity, language).replace('-', '−') + (unit ? ` ${words[language][unit]}` : '');
    },
    packs: (quantity, packSize, unit) => {
      if (!packSize || quantity < packSize) return format.qty(quantity, unit);
      const loose = quantity % packSize;
      const count = (quantity - loose) / packSize;
      const whole = `${count} ${packWords[language][count === 1 ? 'one' : 'many']}`;
      return loose === 0 ? whole : `${whole} + ${format.qty(loose, isWeighed(unit) ? unit : undefined)}`;
    },
    moneyRange: (lowest, highest) => distinct([lowest, highest]).map(format.money).join(' – '),
    day: (day) => `${Number(day.slice(8))} ${months[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`,
    weekday: (day) => kit[language].weekdays.split(' ')[new Date(day).getUTCDay()] ?? '',
    time: clockTime,
    moment: (time) => `${format.day(dayOf(time))} ${format.time({ createdAt: time })}`,
  };
  return format;
}
