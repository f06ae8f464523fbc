import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Field } from '@/components/molecules/Field/Field';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { dotted, lineName, methodName } from '@/src/documents/recordWords';
import { SKIP, useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useSaleLoader } from '@/src/hooks/useSaleLoader';
import { distinct, sumOf } from '@/src/rules/collections';
import { kindOfUnit, optionalNumber } from '@/src/rules/fields';
import { leftToReturn, refundFor, usualRefund } from '@/src/rules/sale';
import * as schemas from '@/src/rules/schemas';
import { METHODS, type Line, type LinkedRecord, type Money, type Quantity } from '@/src/types/records';

function ReturnForm({ linked, balance }: { linked: LinkedRecord; balance: Money }) {
  const { record: sale, children: earlier } = linked;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { newId } = useDevice();
  const [id] = useState(newId);
  const [typed, setTyped] = useState<Record<number, string>>({});
  const methods = METHODS.filter((method) => method !== 'credit' || sale.partyId !== null);
  const [method, setMethod] = useState(usualRefund(sale.method ?? 'cash', balance));
  const save = useWrite('saveReturn', { saved: t('history.returnSaved') });
  const till = useSaleLoader();
  const release = useLeaveGuard(Object.values(typed).some(Boolean));

  const rows = leftToReturn(sale, earlier).map(({ line, before, left }) => {
    const rule = schemas.quantity.max(left, schemas.says('returnTooMuch'));
    const read = optionalNumber(kindOfUnit(line.unit), rule, format.language).safeParse(
      typed[line.position] ?? '',
    );
    const qty = read.data ?? 0;
    const problem = read.error?.issues[0]?.message;
    return {
      line,
      left,
      qty,
      problem,
      refund: refundFor(line, before, qty),
      worth: refundFor(line, before, left),
    };
  });
  const lines = rows.flatMap(({ line, qty }) => (qty > 0 ? [{ position: line.position, qty }] : []));
  const type = (position: number, text: string) => setTyped((all) => ({ ...all, [position]: text }));
  const takeAll = ({ line, left }: { line: Line; left: Quantity }) => type(line.position, format.qty(left));

  async function submit() {
    if (!(await save.run({ id, saleId: sale.id, method, lines }))) return;
    release();
    nav.goBack();
  }

  function exchange() {
    release();
    till.exchange({ saleId: sale.id, method, lines });
  }

  const unready = lines.length === 0 || rows.some((row) => row.problem);
  const footer = (
    <>
      <Notice text={save.error} />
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
        <Button large grow kind="tonal" label={t('history.exchange')} disabled={unready} onPress={exchange} />
        <Button
          large
          grow
          label={t('history.refund', { amount: format.money(sumOf(rows, (row) => row.refund)) })}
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
        {rows.length > 1 && (
          <Button kind="tonal" label={t('history.returnEverything')} onPress={() => rows.forEach(takeAll)} />
        )}
        {rows.map(({ line, left, worth, problem }) => (
          <Field
            key={line.position}
            numeric
            label={lineName(line, t)}
            hint={dotted(t('history.returnable', { qty: format.qty(left, line.unit) }), format.money(worth))}
            value={typed[line.position] ?? ''}
            onChangeText={(text) => type(line.position, text)}
            error={problem && problemText(problem)}
            after={
              <Button kind="text" label={t('history.returnAll')} onPress={() => takeAll({ line, left })} />
            }
          />
        ))}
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
