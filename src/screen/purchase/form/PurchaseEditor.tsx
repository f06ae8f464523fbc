import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { byId, sumOf } from '@/src/rules/collections';
import { ONE } from '@/src/rules/money';
import { PartyPicker } from '@/src/screen/ledger/PartyPicker';
import type { Party } from '@/src/types/records';
import { GoodsLineSheet } from './GoodsLineSheet';
import { GoodsRow } from './GoodsRow';
import { GoodsSearch } from './GoodsSearch';
import { amountsOf, draftOf, goodsLine, type GoodsLine } from './lines';
import { SupplierChoice } from './SupplierChoice';
import { readTerms, type PaymentTerms } from './terms';
import { TermsPanel } from './TermsPanel';

interface Start {
  firstSupplier: Party | null;
  firstLines: GoodsLine[];
}

export function PurchaseEditor() {
  const { t } = useTranslation();
  const nav = useNav();
  const { partyId, lines = [] } = useParams('PurchaseEditor') ?? {};
  const parties = useFirstAnswer('getParties', partyId ? [partyId] : []);
  const products = useFirstAnswer(
    'getProducts',
    lines.map((line) => line.productId),
  );
  if (parties.data && products.data) {
    const known = byId(products.data);
    const firstLines = lines.flatMap(({ productId, qty }) => {
      const product = known.get(productId);
      return product ? [goodsLine(productId, product, qty)] : [];
    });
    return <PurchaseEntry firstSupplier={parties.data[0] ?? null} firstLines={firstLines} />;
  }
  return (
    <WaitingPage title={t('purchase.new')} onBack={nav.goBack} query={parties.data ? products : parties} />
  );
}

function PurchaseEntry({ firstSupplier, firstLines }: Start) {
  const { t } = useTranslation();
  const nav = useNav();
  const { money, language } = useFormat();
  const { newId } = useDevice();
  const write = useWrite('savePurchase', { saved: t('purchase.saved') });
  const [id] = useState(newId);
  const [supplier, setSupplier] = useState(firstSupplier);
  const [choosing, setChoosing] = useState(false);
  const [lines, setLines] = useState(firstLines);
  const [open, setOpen] = useState<GoodsLine | null>(null);
  const [terms, setTerms] = useState<PaymentTerms>({ plan: 'paidNow', method: 'cash', part: '' });
  const [tried, setTried] = useState(false);
  const release = useLeaveGuard(lines.length > 0);

  const total = sumOf(lines, (line) => amountsOf(line).total);
  const { payment, problem } = readTerms(terms, total, language);
  const supplierMissing = terms.plan !== 'paidNow' && !supplier;
  const obstacle = lines.length === 0 ? 'noLines' : supplierMissing ? 'needsSupplier' : problem;
  const isListed = ({ key }: GoodsLine) => lines.some((line) => line.key === key);

  function changeLines(next: GoodsLine[]) {
    setLines(next);
    setOpen(null);
    write.reset();
  }

  async function save() {
    setTried(true);
    const uncosted = lines.find((line) => line.cost === null);
    if (uncosted) return setOpen(uncosted);
    if (obstacle || !payment) return;
    const saved = await write.run({
      id,
      partyId: supplier?.id ?? null,
      lines: lines.map(draftOf),
      ...payment,
    });
    if (!saved) return;
    release();
    nav.goBack();
  }

  return (
    <Page
      title={t('purchase.new')}
      onBack={nav.goBack}
      footer={
        <>
          <Notice text={tried && obstacle ? problemText(obstacle) : write.error} />
          <Button
            large
            label={t('purchase.save', { total: money(total) })}
            busy={write.pending}
            onPress={save}
          />
        </>
      }
    >
      <SupplierChoice
        supplier={supplier}
        onChoose={() => setChoosing(true)}
        onRemove={() => setSupplier(null)}
      />
      <Heading>{t('purchase.goods')}</Heading>
      <GoodsSearch onPick={(product) => setOpen(goodsLine(newId(), product, ONE))} />
      {lines.length === 0 ? (
        <Text variant="second">{t('purchase.noLines')}</Text>
      ) : (
        <Panel flush>
          {lines.map((line) => (
            <GoodsRow key={line.key} line={line} onPress={() => setOpen(line)} />
          ))}
        </Panel>
      )}
      <TermsPanel terms={terms} total={total} showProblem={tried} onChange={setTerms} />

      <PartyPicker
        type="supplier"
        visible={choosing}
        onClose={() => setChoosing(false)}
        onPick={(party) => {
          setSupplier(party);
          setChoosing(false);
        }}
      />
      {open && (
        <GoodsLineSheet
          key={open.key}
          line={open}
          onKeep={(kept) =>
            changeLines(
              isListed(kept) ? lines.map((line) => (line.key === kept.key ? kept : line)) : [...lines, kept],
            )
          }
          onRemove={
            isListed(open) ? () => changeLines(lines.filter((line) => line.key !== open.key)) : undefined
          }
          onClose={() => setOpen(null)}
        />
      )}
    </Page>
  );
}
