import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { rangeText, volumeRow } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { RankRow } from './RankRow';

export function PartyVolumes() {
  const { range, type } = useParams('PartyVolumes');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  return (
    <Page title={t(`reports.volume.${type}`)} onBack={nav.goBack} scroll={false}>
      <PagedList
        list={useList('partyVolumes', range, type)}
        header={<Text variant="second">{rangeText(range, format)}</Text>}
        empty={<Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
        renderItem={(volume) => <RankRow row={volumeRow(volume, type, { t, format })} range={range} />}
      />
    </Page>
  );
}
