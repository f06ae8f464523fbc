import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { SKIP, useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { handBack } from '@/src/hooks/useNewProduct';
import { toast } from '@/src/store/toast';
import type { Product } from '@/src/types/records';
import { ProductInputs } from './ProductInputs';
import { ProductRemoval } from './ProductRemoval';
import {
  BLANK_PRODUCT,
  productFields,
  typedProduct,
  type CheckedProduct,
  type TypedProduct,
} from './productFields';

export function ProductEditor() {
  const { t } = useTranslation();
  const nav = useNav();
  const { language } = useFormat();
  const { id, copyOf, code = '', name = '' } = useParams('ProductEditor') ?? {};
  const source = useFirstAnswer('productFacts', id ?? copyOf ?? SKIP);

  if (!id && !copyOf) return <Editor initial={{ ...BLANK_PRODUCT, code, name }} />;
  if (source.data) {
    const typed = typedProduct(source.data.product, language);
    return id ? <Editor initial={typed} existing={source.data} /> : <Editor initial={{ ...typed, code }} />;
  }
  return <WaitingPage title={t('stock.page.title')} onBack={nav.goBack} query={source} />;
}

interface Props {
  initial: TypedProduct;
  existing?: { product: Product; unitLocked: boolean; deletable: boolean };
}

function Editor({ initial, existing }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const { language } = useFormat();
  const { newId } = useDevice();
  const { opener, stockFollows } = useParams('ProductEditor') ?? {};
  const saving = useWrite('saveProduct');
  const [id, setId] = useState(() => existing?.product.id ?? newId());
  const { control, handleSubmit, reset } = useForm<TypedProduct, unknown, CheckedProduct>({
    defaultValues: initial,
    resolver: (typed, ...rest) => zodResolver(productFields(typed, language))(typed, ...rest),
  });
  const release = useLeaveGuard(useFormState({ control }).isDirty);

  const saveThen = (next: (product: Product) => void) =>
    handleSubmit(async ({ costPrice, code, ...details }) => {
      const saved = await saving.run({
        ...details,
        id,
        // A typed cost enters the product's history, where it would outlast a cost repair.
        costPrice: costPrice === existing?.product.costPrice ? undefined : costPrice,
        codes: [code ?? [], existing?.product.codes.slice(1) ?? []].flat(),
      });
      if (saved) next(saved.value);
    });

  function leave(product: Product) {
    release();
    nav.goBack();
    if (opener) handBack(opener, product);
  }

  function startNext({ name, unit, category, tracked }: Product) {
    toast(t('stock.editor.saved', { name }));
    reset({ ...BLANK_PRODUCT, unit, tracked, category: category ?? '' });
    setId(newId());
  }

  const footer = (
    <>
      <Notice text={saving.error} />
      <View style={layout.columns}>
        {!existing && !opener && (
          <Button
            grow
            kind="secondary"
            label={t('stock.editor.saveAndNext')}
            disabled={saving.pending}
            onPress={saveThen(startNext)}
          />
        )}
        <Button grow label={t('common.save')} busy={saving.pending} onPress={saveThen(leave)} />
      </View>
    </>
  );

  return (
    <Page title={t(existing ? 'stock.editor.edit' : 'stock.editor.new')} onBack={nav.goBack} footer={footer}>
      <ProductInputs
        key={id}
        control={control}
        isNew={!existing && !stockFollows}
        unitLocked={existing?.unitLocked}
      />
      {existing && (
        <ProductRemoval
          product={existing.product}
          deletable={existing.deletable}
          onRemoved={() => {
            release();
            nav.popToTop();
          }}
        />
      )}
    </Page>
  );
}
