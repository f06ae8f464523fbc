import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Empty } from '@/components/molecules/Empty/Empty';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useRead, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { optionalNumber, peek } from '@/src/rules/fields';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { Product } from '@/src/types/products';
import type { Money } from '@/src/types/records';
import type { Language } from '@/src/types/settings';

interface Uncosted {
  product: Product;
  uncosted: Money;
}

const costField = (language: Language) => optionalNumber('money', schemas.price, language);

/** The products that were sold without a cost, with a field for each. Those that get one leave the list. */
export function MissingCosts() {
  const { t } = useTranslation();
  const frame = { title: t('reports.costs.title'), onBack: useNav().goBack };
  const query = useRead('missingCosts', useParams('MissingCosts').range);
  const rows = query.data;
  if (!rows) return <WaitingPage {...frame} query={query} />;
  if (rows.length > 0)
    return <CostForm key={rows.map(({ product }) => product.id).join()} rows={rows} {...frame} />;
  return (
    <Page {...frame}>
      <Empty icon="check" title={t('reports.costs.none')} hint={t('reports.costs.noneHint')} />
    </Page>
  );
}

function CostForm({ rows, ...frame }: { rows: Uncosted[]; title: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const write = useWrite('saveCosts', { saved: true });
  // A cost that a product got in format 1 has not reached its earlier sales, and is offered.
  const known = rows.map(({ product }) => plainMoney(product.costPrice, language));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ costs: z.array(costField(language)) })),
    defaultValues: { costs: known },
  });
  useLeaveGuard(formState.isDirty);

  const save = handleSubmit(({ costs }) => {
    const drafts = rows.map(({ product }, place) => ({ id: product.id, costPrice: costs[place] ?? null }));
    return write.run(drafts.filter((draft) => draft.costPrice !== null));
  });
  const footer = (
    <>
      <Notice text={write.error} />
      <Button
        label={t('reports.costs.save')}
        disabled={!formState.isDirty && !known.some(Boolean)}
        busy={write.pending}
        onPress={() => void save()}
      />
    </>
  );

  return (
    <Page {...frame} footer={footer}>
      <Text variant="second">{t('reports.costs.hint')}</Text>
      <Panel>
        {rows.map((row, place) => (
          <CostInput key={row.product.id} {...row} control={control} name={`costs.${place}`} />
        ))}
      </Panel>
    </Page>
  );
}

interface InputProps extends Uncosted {
  control: Control<{ costs: string[] }, unknown, { costs: (Money | null)[] }>;
  name: `costs.${number}`;
}

function CostInput({ product, uncosted, ...field }: InputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const cost = peek(costField(format.language), useWatch(field)) ?? 0;
  const amounts = { price: format.money(product.salePrice), amount: format.money(uncosted) };
  const doubtful = product.salePrice > 0 && cost > product.salePrice;
  return (
    <>
      <FormField
        {...field}
        numeric
        label={product.name}
        suffix={`${format.currency} / ${t(`units.${product.unit}`)}`}
        hint={t('reports.costs.field', amounts)}
      />
      {doubtful && <Notice tone="amber" text={t('reports.costs.abovePrice', amounts)} />}
    </>
  );
}
