import { Panel } from '@/components/atom/Panel/Panel';
import { Field } from '@/components/molecules/Field/Field';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { problemText, useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { PAY_METHODS, type Money } from '@/src/types/records';
import { PLANS, readTerms, type PaymentTerms } from './terms';

interface Props {
  terms: PaymentTerms;
  total: Money;
  showProblem: boolean;
  onChange: (terms: PaymentTerms) => void;
}

export function TermsPanel({ terms, total, showProblem, onChange }: Props) {
  const { t } = useTranslation();
  const { money, currency, language } = useFormat();
  const { payment, problem } = readTerms(terms, total, language);
  return (
    <Panel>
      <Segments
        label={t('purchase.payment')}
        options={PLANS.map((value) => ({ value, label: t(`purchase.${value}`) }))}
        value={terms.plan}
        onChange={(plan) => onChange({ ...terms, plan })}
      />
      {terms.plan === 'partPaid' && (
        <Field
          numeric
          label={t('purchase.paidAmount')}
          suffix={currency}
          value={terms.part}
          error={showProblem && problem ? problemText(problem) : null}
          onChangeText={(part) => onChange({ ...terms, part })}
        />
      )}
      {terms.plan !== 'onAccount' && (
        <Segments
          label={t('purchase.paidBy')}
          options={PAY_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={terms.method}
          onChange={(method) => onChange({ ...terms, method })}
        />
      )}
      {payment?.method === 'credit' && (
        <ValueRow
          label={t('purchase.addedToDebt')}
          tone="amber"
          value={money(total - (payment.paidNow?.amount ?? 0))}
        />
      )}
    </Panel>
  );
}
