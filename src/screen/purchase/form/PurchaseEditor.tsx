import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { dotted, goodsNamed } from '@/src/documents/recordWords';
import { SKIP, useFirstAnswer } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useUnfinished } from '@/src/hooks/useUnfinished';
import { distinct } from '@/src/rules/collections';
import { goodsForm, goodsTotal, withProducts, type GoodsStart } from '@/src/rules/goodsForm';
import { productIdsOf } from '@/src/rules/records';
import { GoodsEntry } from './GoodsEntry';
import { onUsualTerms } from './likely';

/** A purchase, goods sent back, or the correction of either. */
export function PurchaseEditor() {
  const { t } = useTranslation();
  const nav = useNav();
  const request = useParams('PurchaseEditor') ?? {};
  const query = useFirstAnswer('startGoodsForm', request);
  const suppliers = useFirstAnswer('getParties', query.data ? distinct([query.data.form.partyId]) : SKIP);
  const title = t(`purchase.${request.sendBack ? 'sendBack' : 'purchase'}.title`);
  if (!query.data || !suppliers.data)
    return <WaitingPage title={title} onBack={nav.goBack} query={query.data ? suppliers : query} />;
  return request.corrects ? (
    <GoodsEntry start={query.data} />
  ) : (
    <NewOrUnfinished
      title={title}
      start={{ ...query.data, form: onUsualTerms(query.data.form, suppliers.data[0]) }}
    />
  );
}

/** What was left unfinished goes on, unless something else was asked for. Then the owner chooses. */
function NewOrUnfinished({ title, start }: { title: string; start: GoodsStart }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { kept, keep } = useUnfinished(start.kind, goodsForm);
  const [chosen, setChosen] = useState<GoodsStart['form']>();
  const products = useFirstAnswer('getProducts', kept.data ? productIdsOf(kept.data) : SKIP);
  if (kept.data === null) return <GoodsEntry start={start} keep={keep} />;
  if (!kept.data || !products.data)
    return <WaitingPage title={title} onBack={nav.goBack} query={kept.data ? products : kept} />;

  const unfinished = withProducts(kept.data, products.data);
  const { lines, partyId } = start.form;
  const fits = lines.length === 0 && (partyId === null || partyId === unfinished.partyId);
  const form = fits ? unfinished : chosen;
  if (form) return <GoodsEntry start={{ ...start, form }} keep={keep} />;
  return (
    <Page title={title} onBack={nav.goBack}>
      <Empty
        icon="truck-outline"
        title={t(`purchase.${start.kind}.unfinished`)}
        hint={dotted(goodsNamed(unfinished.lines, { t, format }), format.money(goodsTotal(unfinished)))}
        action={{ label: t('purchase.goOn'), onPress: () => setChosen(unfinished) }}
      >
        <Button
          kind="danger"
          label={t('purchase.startAfresh')}
          onPress={() => {
            keep(null);
            setChosen(start.form);
          }}
        />
      </Empty>
    </Page>
  );
}
