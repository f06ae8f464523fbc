// The name of each field that an import can change, and its value in words.
import type { Wording } from '@/lib/format';
import { dotted } from '@/src/documents/recordWords';
import type { PlannedParty } from '@/src/rules/csv/plan';
import type { CsvField } from '@/src/rules/csv/words';
import type { ProductDraft } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';

type ValueWords<Draft> = (draft: Draft) => string | null;
export type FieldWords<Draft> = Partial<Record<keyof Draft, { label: string; of: ValueWords<Draft> }>>;

const wordsIn = <Draft>({ t, format }: Wording) => ({
  field: (name: CsvField | 'codes' | 'pack' | 'family', of: ValueWords<Draft>) => ({
    label: t(`csv.fields.${name}`),
    of,
  }),
  money: (amount: Money | null = null) => (amount === null ? null : format.money(amount)),
  answer: (yes: boolean) => t(yes ? 'csv.yes' : 'csv.no'),
});

export function productWords(wording: Wording): FieldWords<ProductDraft> {
  const { field, money, answer } = wordsIn<ProductDraft>(wording);
  const { qty } = wording.format;
  return {
    name: field('name', ({ name }) => name),
    codes: field('codes', ({ codes }) => codes.join(', ')),
    unit: field('unit', ({ unit }) => wording.t(`units.${unit}`)),
    salePrice: field('price', ({ salePrice }) => money(salePrice)),
    costPrice: field('cost', ({ costPrice }) => money(costPrice)),
    wholesalePrice: field('wholesalePrice', ({ wholesalePrice }) => money(wholesalePrice)),
    pack: field(
      'pack',
      ({ pack, unit }) => pack && dotted(qty(pack.size, unit), money(pack.price), pack.code),
    ),
    family: field('family', ({ family }) => family && dotted(family.size, family.colour)),
    lowStock: field('lowStock', ({ lowStock }) => (lowStock === null ? null : qty(lowStock))),
    category: field('category', ({ category }) => category),
    warnLow: field('warnLow', ({ warnLow }) => answer(warnLow)),
    pinned: field('pinned', ({ pinned }) => answer(pinned)),
  };
}

export function partyWords(wording: Wording): FieldWords<PlannedParty> {
  const { field, money, answer } = wordsIn<PlannedParty>(wording);
  return {
    name: field('name', ({ name }) => name),
    phone: field('phone', ({ phone }) => phone),
    note: field('note', ({ note }) => note),
    balance: field('balance', ({ balance }) =>
      balance < 0 ? `${money(-balance)} ${wording.t('csv.inCredit')}` : money(balance),
    ),
    owedSince: field('since', ({ owedSince }) => owedSince && wording.format.day(owedSince)),
    creditLimit: field('creditLimit', ({ creditLimit }) => money(creditLimit)),
    termDays: field('termDays', ({ termDays }) => String(termDays ?? '')),
    wholesale: field('wholesale', ({ wholesale }) => answer(wholesale)),
  };
}
