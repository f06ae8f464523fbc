import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { receiptTitle } from '@/src/documents/receipt';
import { recordMoment, recordTitle } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { kindOf } from '@/src/rules/kinds';
import { RecordActions } from './RecordActions';
import { RecordDetails } from './RecordDetails';

export function RecordPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const today = useToday();
  const { id } = useParams('Record');
  const query = useRead('getRecord', id);
  const linked = query.data;
  if (!linked) return <WaitingPage title={t('history.record')} onBack={nav.goBack} query={query} />;
  const { record, parent, children } = linked;
  const others = parent ? [parent, ...children] : children;

  return (
    <Page title={receiptTitle(linked, t)} onBack={nav.goBack} footer={<RecordActions linked={linked} />}>
      {record.day > today && record.voidedAt === null && (
        <Notice
          quiet
          tone="amber"
          text={t(kindOf(record).correctable ? 'history.aheadCorrect' : 'history.aheadVoid')}
        />
      )}
      <Panel>
        <RecordDetails id={id} />
      </Panel>
      {others.length > 0 && (
        <>
          <Heading>{t('history.linked')}</Heading>
          <Panel flush>
            {others.map((other) => (
              <ListRow
                key={other.id}
                title={recordTitle(other, t)}
                subtitle={recordMoment(other, format)}
                value={kindOf(other).total && format.money(other.total)}
                struck={other.voidedAt !== null}
                onPress={() => nav.push('Record', { id: other.id })}
              />
            ))}
          </Panel>
        </>
      )}
    </Page>
  );
}
