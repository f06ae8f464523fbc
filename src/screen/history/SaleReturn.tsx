import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { methodName } from '@/src/documents/recordWords';
import { SKIP, useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useSaleLoader } from '@/src/hooks/useSaleLoader';
import { distinct, sumOf } from '@/src/rules/collections';
import { leftToReturn, usualRefund } from '@/src/rules/sale';
import { NOTHING_TYPED, type TypedQuantity } from '@/src/rules/shelfCount';
import { fold, searchWords } from '@/src/rules/text';
import { useBalanceWords } from '@/src/screen/ledger/useBalanceWords';
import { METHODS, type LinkedRecord, type Money } from '@/src/types/records';
import { ReturnRow, readReturn } from './ReturnRow';

/** So many are found by eye. */
const FEW_LINES = 6;

const isTyped = ({ packs, loose }: TypedQuantity) => packs + loose !== '';

function ReturnForm({ linked, balance }: { linked: LinkedRecord; balance: Money }) {
  const { record: sale, children: earlier } = linked;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const id = useNewId();
  const [typed, setTyped] = useState<Record<number, TypedQuantity>>({});
  const [search, setSearch] = useState('');
  const methods = METHODS.filter((method) => method !== 'credit' || sale.partyId !== null);
  const [method, setMethod] = useState(usualRefund(sale.method ?? 'cash', balance));
  const save = useWrite('saveReturn', { saved: t('history.returnSaved') });
  const till = useSaleLoader();
  const release = useLeaveGuard(Object.values(typed).some(isTyped));

  const rows = leftToReturn(sale, earlier).map((sold) =>
    readReturn(sold, typed[sold.line.position] ?? NOTHING_TYPED, { t, format }),
  );
  const lines = rows.flatMap(({ position, qty }) => (qty > 0 ? [{ position, qty }] : []));
  const refund = sumOf(rows, (row) => row.refund);
  const after = useBalanceWords()('customer', balance - refund);
  const type = (position: number, text: TypedQuantity) => setTyped((all) => ({ ...all, [position]: text }));
  // A line that counts in the refund is never hidden by the search.
  const words = searchWords(search);
  const shown = rows.filter(
    (row) => isTyped(row.typed) || words.every((word) => fold(row.name).includes(word)),
  );

  async function submit() {
    if (!(await save.run({ id, saleId: sale.id, method, lines }))) return;
    release();
    nav.goBack();
  }

  function exchange() {
    release();
    till.exchange({ saleId: sale.id, method, lines });
  }

  const unready = lines.length === 0 || rows.some((row) => row.error);
  const footer = (
    <>
      <Notice text={save.error} />
      {method === 'credit' && refund > 0 && (
        <ValueRow label={t('history.balanceAfter')} value={after.text} tone={after.tone} />
      )}
      <Segments
        label={t('history.refundBy')}
        value={method}
        onChange={setMethod}
        options={methods.map((value) => ({
          value,
          label: methodName({ kind: 'return', method: value }, t),
        }))}
      />
      <View style={layout.tiles}>
        <Button large kind="tonal" label={t('history.exchange')} disabled={unready} onPress={exchange} />
        <Button
          large
          grow
          label={t('history.refund', { amount: format.money(refund) })}
          disabled={unready}
          busy={save.pending}
          onPress={submit}
        />
      </View>
    </>
  );

  return (
    <Page title={t('history.return')} onBack={nav.goBack} footer={footer}>
      <Panel>
        <Text variant="second">{t(rows.length > 0 ? 'history.returnHint' : 'history.allReturned')}</Text>
        {rows.length > FEW_LINES && (
          <SearchBox label={t('history.returnSearch')} value={search} onChangeText={setSearch} />
        )}
        {rows.length > 1 && words.length === 0 && (
          <Button
            kind="tonal"
            label={t('history.returnEverything')}
            onPress={() => rows.forEach((row) => type(row.position, row.all))}
          />
        )}
        {shown.map((row) => (
          <ReturnRow key={row.position} row={row} onChange={(text) => type(row.position, text)} />
        ))}
        {words.length > 0 && shown.length === 0 && <Text>{t('history.notInSale')}</Text>}
      </Panel>
    </Page>
  );
}

export function SaleReturn() {
  const { t } = useTranslation();
  const nav = useNav();
  const sale = useFirstAnswer('getRecord', useParams('SaleReturn').saleId);
  const customers = useFirstAnswer('getParties', sale.data ? distinct([sale.data.record.partyId]) : SKIP);
  if (!sale.data || !customers.data)
    return (
      <WaitingPage title={t('history.return')} onBack={nav.goBack} query={sale.data ? customers : sale} />
    );
  return <ReturnForm linked={sale.data} balance={customers.data[0]?.balance ?? 0} />;
}
