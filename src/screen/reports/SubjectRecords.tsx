import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { hourName } from '@/src/documents/chart';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { partAbout } from '@/src/rules/subjects';
import { RecordList } from '@/src/screen/history/RecordList';
import { useRangeRecords } from './useRangeList';

/** The records of an hour, a product or a party; or all of them, which Reports asks for after today. */
export function SubjectRecords() {
  const { subject, range } = useParams('SubjectRecords');
  const { t } = useTranslation();
  const nav = useNav();
  const ahead = subject.about === 'anything' && {
    header: <Text variant="second">{t('reports.ahead.hint')}</Text>,
    empty: <Empty icon="check" title={t('reports.ahead.none')} />,
  };

  function title() {
    if ('name' in subject) return subject.name;
    return subject.about === 'hour' ? hourName(subject.hour) : t('reports.ahead.title');
  }
  function ownPage() {
    if (!('id' in subject) || subject.id === null) return null;
    const { about, id } = subject;
    return (
      <IconButton
        icon={about === 'product' ? 'archive-outline' : 'account-outline'}
        label={t(`reports.openPage.${about}`)}
        onPress={() => nav.push(about === 'product' ? 'ProductPage' : 'PartyPage', { id })}
      />
    );
  }

  return (
    <Page title={title()} onBack={nav.goBack} actions={ownPage()} scroll={false}>
      <RecordList
        {...useRangeRecords(range)}
        {...ahead}
        list={useList('recordsAbout', subject, range)}
        amountOf={(record) => partAbout(subject, record)}
      />
    </Page>
  );
}
