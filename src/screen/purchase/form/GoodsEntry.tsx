import { useEffect, useEffectEvent, useState } from 'react';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { SKIP, useFirstAnswer, useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { distinct } from '@/src/rules/collections';
import type { GoodsForm, GoodsStart } from '@/src/rules/goodsForm';
import { FinderBox } from '@/src/screen/finder/FinderBox';
import { FinderNotes } from '@/src/screen/finder/FinderNotes';
import { PartyPicker } from '@/src/screen/ledger/PartyPicker';
import type { ShopRecord } from '@/src/types/records';
import { DetailsSheet } from './DetailsSheet';
import { GoodsFoot } from './GoodsFoot';
import { GoodsHead } from './GoodsHead';
import { GoodsLineSheet } from './GoodsLineSheet';
import { GoodsList, Matches } from './GoodsList';
import { useGoodsForm } from './useGoodsForm';

interface Props {
  start: GoodsStart;
  /** Keeps the form for later, or with null gives it up. Without it, leaving asks first. */
  keep?: (form: GoodsForm | null) => void;
}

export function GoodsEntry({ start, keep }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const { productId, purchaseId } = useParams('PurchaseEditor')?.sendBack ?? {};
  const { kind } = start;
  const editing = useGoodsForm(start, (next) => keep?.(next.lines.length > 0 ? next : null));
  const { form, finder, asked } = editing;
  const [sheet, setSheet] = useState<'supplier' | 'details' | 'discard' | null>(null);
  const [supplier] = useRead('getParties', distinct([form.partyId])).data ?? [];
  const release = useLeaveGuard(keep ? form.lines.length === 0 && form.note !== '' : form !== start.form);
  const openers = { onSupplier: () => setSheet('supplier'), onDetails: () => setSheet('details') };
  const closeSheet = () => setSheet(null);
  const started = form.lines.length > 0;

  const given = useFirstAnswer('getProducts', productId ? [productId] : SKIP).data;
  const askForGiven = useEffectEvent(() => given?.forEach(finder.choose));
  useEffect(() => askForGiven(), [given]);

  function finish(saved?: ShopRecord) {
    keep?.(null);
    closeSheet();
    release();
    if (saved && form.corrects) nav.popTo('Record', { id: saved.id });
    else nav.goBack();
  }

  return (
    <Page
      title={
        form.corrects ? t('reports.form.correct', { kind: t(`kinds.${kind}`) }) : t(`purchase.${kind}.title`)
      }
      onBack={nav.goBack}
      scroll={false}
      actions={
        keep &&
        started && (
          <IconButton
            icon="trash-can-outline"
            label={t('purchase.discard')}
            onPress={() => setSheet('discard')}
          />
        )
      }
      controls={
        <>
          <FinderBox finder={finder} label={t('purchase.search')} />
          <FinderNotes finder={finder} />
        </>
      }
      footer={
        started &&
        !finder.search && <GoodsFoot start={start} editing={editing} {...openers} onSaved={finish} />
      }
    >
      {finder.search ? (
        <Matches finder={finder} />
      ) : (
        <GoodsList
          editing={editing}
          purchaseId={purchaseId}
          header={<GoodsHead kind={kind} form={form} supplier={supplier} {...openers} />}
        />
      )}
      {asked && <GoodsLineSheet key={asked.count} kind={kind} first={asked.line} editing={editing} />}
      {sheet === 'details' && (
        <DetailsSheet kind={kind} editing={editing} supplier={supplier} onClose={closeSheet} />
      )}
      <PartyPicker
        type="supplier"
        visible={sheet === 'supplier'}
        onClose={closeSheet}
        onPick={(party) => {
          editing.chooseSupplier(party);
          closeSheet();
        }}
      />
      <ConfirmDialog
        danger
        visible={sheet === 'discard'}
        title={t('purchase.discardTitle')}
        message={t('purchase.discardBody', { n: form.lines.length })}
        confirmLabel={t('purchase.discard')}
        onConfirm={() => finish()}
        onCancel={closeSheet}
      />
    </Page>
  );
}
