import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { SKIP, useFirstAnswer } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { handBack } from '@/src/hooks/useNewProduct';
import type { Product } from '@/src/types/products';
import { ProductInputs } from './ProductInputs';
import { ProductOptions } from './ProductOptions';
import { ProductRemoval } from './ProductRemoval';
import { formSchema } from './productDrafts';
import { BLANK_PRODUCT, typedFamily, typedProduct } from './productFields';
import type { CheckedProduct, Facts, TypedProduct } from './productFields';
import { useProductSaving } from './useProductSaving';

export function ProductEditor() {
  const { t } = useTranslation();
  const nav = useNav();
  const { language } = useFormat();
  const { id, familyId, copyOf, code = '', name = '' } = useParams('ProductEditor') ?? {};
  const sourceId = familyId ?? id ?? copyOf;
  const source = useFirstAnswer(familyId ? 'familyFacts' : 'productFacts', sourceId ?? SKIP);

  if (!sourceId) return <Editor initial={{ ...BLANK_PRODUCT, name, codes: [code] }} />;
  if (!source.data) return <WaitingPage title={t('stock.page.title')} onBack={nav.goBack} query={source} />;
  const typed = familyId ? typedFamily(source.data, language) : typedProduct(source.data.product, language);
  if (copyOf) return <Editor initial={{ ...typed, codes: [''], packCode: '', pinned: false }} />;
  return <Editor initial={typed} facts={source.data} />;
}

function Editor({ initial, facts }: { initial: TypedProduct; facts?: Facts }) {
  const { t } = useTranslation();
  const nav = useNav();
  const { language, money } = useFormat();
  const { newId } = useDevice();
  const route = useParams('ProductEditor') ?? {};
  const [id, setId] = useState(() => route.familyId ?? route.id ?? newId());
  const { save, pending, error, question, dismiss } = useProductSaving(id, initial, facts);
  const { control, handleSubmit, reset, getValues } = useForm<TypedProduct, unknown, CheckedProduct>({
    defaultValues: initial,
    resolver: (typed, ...rest) => zodResolver(formSchema(typed, language, facts))(typed, ...rest),
  });
  const release = useLeaveGuard(useFormState({ control }).isDirty);
  const saveThen = (next: (saved: Product[]) => void) => handleSubmit((values) => save(values, next));

  function leave(saved: Product[]) {
    release();
    nav.goBack();
    // Of a whole grid, only the size that was scanned is known to be wanted.
    const wanted = saved.find(({ codes }) => saved.length === 1 || codes.includes(route.code ?? ''));
    if (wanted && route.opener) handBack(route.opener, wanted);
  }

  function startNext() {
    const { unit, category, tracked, sized, sizes } = getValues();
    reset({ ...BLANK_PRODUCT, unit, category, tracked, sized, sizes });
    setId(newId());
  }

  const footer = (
    <>
      <Notice text={error} />
      <View style={layout.columns}>
        {!facts && !route.opener && (
          <Button
            grow
            kind="secondary"
            label={t('stock.editor.saveAndNext')}
            disabled={pending}
            onPress={saveThen(startNext)}
          />
        )}
        <Button grow label={t('common.save')} busy={pending} onPress={saveThen(leave)} />
      </View>
    </>
  );

  const parts = { control, facts, asksStock: !route.stockFollows };
  return (
    <Page title={t(facts ? 'stock.editor.edit' : 'stock.editor.new')} onBack={nav.goBack} footer={footer}>
      <ProductInputs key={id} {...parts} />
      <ProductOptions {...parts} />
      {facts && (
        <ProductRemoval
          facts={facts}
          onRemoved={() => {
            release();
            nav.popToTop();
          }}
        />
      )}
      {question && (
        <ConfirmDialog
          visible
          title={t('stock.editor.namesakeTitle', {
            name: (question.namesake.family ?? question.namesake).name,
          })}
          message={t('stock.editor.namesakeBody', {
            name: question.namesake.name,
            price: money(question.namesake.salePrice),
          })}
          confirmLabel={t('stock.editor.saveAnyway')}
          cancelLabel={t('stock.editor.rename')}
          onConfirm={question.proceed}
          onCancel={dismiss}
        />
      )}
    </Page>
  );
}
