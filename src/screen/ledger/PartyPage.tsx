import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList, useRead, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useSaleLoader } from '@/src/hooks/useSaleLoader';
import type { Party } from '@/src/types/records';
import { DebtSheet } from './form/DebtSheet';
import { EntrySheet } from './form/EntrySheet';
import { PaymentSheet } from './form/PaymentSheet';
import { PartyStanding } from './PartyStanding';
import { ReminderSheet } from './ReminderSheet';
import { StatementSheet } from './StatementSheet';
import { TimelineRow } from './TimelineRow';
import { UsualProducts } from './UsualProducts';

type SheetName = 'debt' | 'payment' | 'refund' | 'entry' | 'statement' | 'reminder';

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
  const { startFor } = useSaleLoader();
  const { id, type, balance, archived } = party;
  const timeline = useList('timeline', id);
  const restore = useWrite('setPartyArchived');
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const close = () => setSheet(null);

  function trade() {
    if (type === 'supplier') return nav.navigate('PurchaseEditor', { partyId: id });
    startFor(id);
  }

  const action = (label: string, opens: SheetName) => (
    <Button grow kind="secondary" label={label} onPress={() => setSheet(opens)} />
  );

  const header = (
    <>
      <PartyStanding party={party} />
      <View style={layout.columns}>
        {!archived && <Button grow kind="secondary" label={t(`ledger.${type}.trade`)} onPress={trade} />}
        {action(t('ledger.page.statement'), 'statement')}
      </View>
      {!archived && (
        <View style={layout.columns}>
          {action(t('ledger.page.adjust'), 'entry')}
          {balance < 0 && action(t(`ledger.${type}.refund`), 'refund')}
          {balance > 0 && type === 'customer' && action(t('ledger.page.remind'), 'reminder')}
        </View>
      )}
      <UsualProducts party={party} />
      <Heading>{t('ledger.page.timeline')}</Heading>
    </>
  );

  const footer = archived ? (
    <>
      <Notice text={restore.error} />
      <Button
        large
        label={t('ledger.page.restore')}
        busy={restore.pending}
        onPress={() => restore.run(id, false)}
      />
    </>
  ) : (
    <View style={layout.columns}>
      <Button large grow kind="tonal" label={t(`ledger.${type}.debt`)} onPress={() => setSheet('debt')} />
      <Button large grow label={t(`ledger.${type}.pay`)} onPress={() => setSheet('payment')} />
    </View>
  );

  return (
    <Page
      title={party.name}
      scroll={false}
      onBack={() => nav.goBack()}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t(`ledger.${type}.edit`)}
          onPress={() => nav.navigate('PartyEditor', { id, type })}
        />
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
      {(sheet === 'payment' || sheet === 'refund') && (
        <PaymentSheet party={party} refund={sheet === 'refund'} onClose={close} />
      )}
      {sheet === 'debt' && <DebtSheet party={party} onClose={close} />}
      {sheet === 'entry' && <EntrySheet party={party} onClose={close} />}
      {sheet === 'statement' && (
        <StatementSheet party={party} start={timeline.outgrowsPage ? 'month' : 'all'} onClose={close} />
      )}
      {sheet === 'reminder' && <ReminderSheet party={party} onClose={close} />}
    </Page>
  );
}
