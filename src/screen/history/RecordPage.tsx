import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { recordMoment, recordTitle } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useReceipt } from '@/src/hooks/useReceipt';
import { isVoidable } from '@/src/rules/kinds';
import { standing } from '@/src/rules/records';
import { RecordDetails } from './RecordDetails';
import { VoidDialog } from './VoidDialog';

export function RecordPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { id } = useParams('Record');
  const { share } = useReceipt();
  const [voiding, setVoiding] = useState(false);
  const { record, parent, children = [] } = useRead('getRecord', id).data ?? {};
  const linked = [...(parent ? [parent] : []), ...children];
  const stands = record?.voidedAt === null;

  return (
    <Page title={record ? recordTitle(record, t) : t('history.title')} onBack={() => nav.goBack()}>
      <Panel>
        <RecordDetails id={id} />
      </Panel>
      {linked.length > 0 && (
        <>
          <Heading>{t('history.linked')}</Heading>
          <Panel flush>
            {linked.map((other) => (
              <ListRow
                key={other.id}
                title={recordTitle(other, t)}
                subtitle={recordMoment(other, format)}
                value={format.money(other.total)}
                struck={other.voidedAt !== null}
                onPress={() => nav.push('Record', { id: other.id })}
              />
            ))}
          </Panel>
        </>
      )}
      {(record?.kind === 'sale' || record?.kind === 'return') && (
        <Button
          kind="secondary"
          icon="printer-outline"
          label={t('history.share')}
          onPress={() => share(id)}
        />
      )}
      {stands && record.kind === 'sale' && (
        <Button
          kind="secondary"
          label={t('history.return')}
          onPress={() => nav.push('SaleReturn', { saleId: id })}
        />
      )}
      {stands && isVoidable(record) && (
        <Button kind="danger" label={t('history.void')} onPress={() => setVoiding(true)} />
      )}
      {voiding && record && (
        <VoidDialog
          record={record}
          hasPartPaid={standing(children, 'payment').length > 0}
          onClose={() => setVoiding(false)}
        />
      )}
    </Page>
  );
}
