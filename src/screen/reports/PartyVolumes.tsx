import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { volumeRow } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useRangeList } from './useRangeList';

export function PartyVolumes() {
  const { range, type } = useParams('PartyVolumes');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  return (
    <Page title={t(`reports.volume.${type}`)} onBack={nav.goBack} scroll={false}>
      <PagedList
        {...useRangeList(range)}
        list={useList('partyVolumes', range, type)}
        renderItem={(volume) => {
          const row = volumeRow(volume, type, { t, format });
          const subject = { about: type, id: volume.partyId, name: row.title };
          return <ListRow {...row} onPress={() => nav.push('SubjectRecords', { subject, range })} />;
        }}
      />
    </Page>
  );
}
