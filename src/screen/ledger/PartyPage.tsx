import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Shortcuts } from '@/components/molecules/Shortcuts/Shortcuts';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList, useRead, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useSaleLoader } from '@/src/hooks/useSaleLoader';
import { recentOrders } from '@/src/rules/ledger';
import { dismissToast, useToast } from '@/src/store/toast';
import type { Party } from '@/src/types/parties';
import { AccountPanel } from './AccountPanel';
import { PartyMenu } from './PartyMenu';
import { PartySheets, type PartyTask } from './PartySheets';
import { TimelineRow } from './TimelineRow';

export function PartyPage() {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useRead('partyFacts', useParams('PartyPage').id);
  if (query.data) return <PartyAccount key={query.data.party.id} party={query.data.party} />;
  return <WaitingPage title={t('ledger.title')} onBack={nav.goBack} query={query} />;
}

function PartyAccount({ party }: { party: Party }) {
  const { t } = useTranslation();
  const nav = useNav();
  const { startFor, repeat } = useSaleLoader();
  const { id: partyId, type, balance, archived } = party;
  const timeline = useList('timeline', partyId);
  const restore = useWrite('setPartyArchived', { saved: t('ledger.page.restored', { name: party.name }) });
  const [task, setTask] = useState<PartyTask | null>(null);
  const orders = recentOrders(timeline.items.map((row) => row.record));
  const [buys, supplies] = [!archived && type === 'customer', !archived && type === 'supplier'];
  const purchase = (sendBack?: object) => nav.navigate('PurchaseEditor', { partyId, sendBack });

  // The last customer's receipt is not to be offered on the next one's page.
  useEffect(() => {
    if (useToast.getState().shown?.action) dismissToast();
  }, []);

  const header = (
    <>
      <AccountPanel party={party} onDues={() => setTask('dues')} />
      <Shortcuts
        actions={[
          buys && ['cart-outline', t('ledger.customer.trade'), () => startFor(partyId)],
          buys && orders.length > 0 && ['repeat', t('ledger.repeat.start'), () => setTask('repeat')],
          supplies && ['truck-outline', t('ledger.supplier.trade'), () => purchase()],
          supplies && ['keyboard-return', t('purchase.sendBack.title'), () => purchase({})],
          ['file-document-outline', t('ledger.page.statement'), () => setTask('statement')],
          buys && balance > 0 && ['message-text-outline', t('ledger.page.remind'), () => setTask('reminder')],
        ]}
      />
    </>
  );

  const footer = archived ? (
    <>
      <Notice text={restore.error} />
      <Button
        large
        label={t('ledger.page.restore')}
        busy={restore.pending}
        onPress={() => restore.run(partyId, false)}
      />
    </>
  ) : (
    <View style={layout.columns}>
      <Button large grow kind="tonal" label={t(`ledger.${type}.debt`)} onPress={() => setTask('debt')} />
      <Button large grow label={t(`ledger.${type}.pay`)} onPress={() => setTask('payment')} />
    </View>
  );

  return (
    <Page
      title={party.name}
      scroll={false}
      onBack={() => nav.goBack()}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t(`ledger.${type}.edit`)}
            onPress={() => nav.navigate('PartyEditor', { id: partyId, type })}
          />
          {!archived && <PartyMenu party={party} hasGoods={orders.length > 0} onTask={setTask} />}
        </>
      }
      footer={footer}
    >
      <PagedList
        list={timeline}
        header={header}
        keyOf={(row) => row.record.id}
        renderItem={(row) => <TimelineRow row={row} type={type} />}
        empty={<Empty title={t('ledger.noMovement')} hint={t(`ledger.${type}.noHistory`)} />}
      />
      {task && (
        <PartySheets
          task={task}
          party={party}
          orders={orders}
          longHistory={timeline.outgrowsPage}
          onRepeat={repeat}
          onClose={() => setTask(null)}
        />
      )}
    </Page>
  );
}
