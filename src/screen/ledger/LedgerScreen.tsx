import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { Fab } from '@/components/atom/Fab/Fab';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Segments } from '@/components/molecules/Segments/Segments';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList, useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import { useFormat } from '@/src/hooks/useFormat';
import { PARTY_TYPES, type PartyType } from '@/src/types/records';
import { PARTY_SORTS } from '@/src/types/storage';
import { AgeBands } from './AgeBands';
import { PartyRow } from './PartyRow';

interface Filter {
  text: string;
  band: number | null;
  archived: boolean;
}

const EVERYONE: Filter = { text: '', band: null, archived: false };

export function LedgerScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const nav = useNav();
  const csv = useCsvExport();
  const [type, setType] = useState<PartyType>('customer');
  const [sort, setSort] = useState<(typeof PARTY_SORTS)[number]>('amount');
  const [filter, setFilter] = useState(EVERYONE);
  const summary = useRead('ledgerSummary').data;
  const list = useList('listParties', { type, sort, ...filter });
  const side = summary?.[type];
  const filtered = filter.text !== '' || filter.band !== null || filter.archived;
  const total = (of: PartyType) => (summary ? money(summary[of].owed) : '…');
  const nobodyYet = !filtered && side?.count === 0;
  const importList = () => nav.navigate('Import', { kind: 'parties', type });
  const add = () => nav.navigate('PartyEditor', { type });

  function showSide(next: PartyType) {
    setType(next);
    setFilter({ ...EVERYONE, text: filter.text });
  }

  const totals = (
    <>
      <View style={layout.tiles}>
        <StatTile label={t('ledger.receivable')} value={total('customer')} tone="accent" />
        <StatTile label={t('ledger.payable')} value={total('supplier')} tone="blue" />
      </View>
      <Segments
        options={PARTY_TYPES.map((value) => ({ value, label: t(`ledger.${value}.many`) }))}
        value={type}
        onChange={showSide}
      />
      {side && (side.owed > 0 || filter.band !== null) && (
        <AgeBands
          amounts={side.bands}
          chosen={filter.band}
          onChoose={(band) => setFilter({ ...filter, band, archived: false })}
        />
      )}
      {side && side.inCredit > 0 && (
        <Notice tone="teal" text={t(`ledger.${type}.held`, { amount: money(side.inCredit) })} />
      )}
    </>
  );

  const finder = (
    <>
      <SearchBox
        label={t('ledger.search')}
        value={filter.text}
        onChangeText={(text) => setFilter({ ...filter, text })}
      />
      <ChipRow>
        {PARTY_SORTS.map((each) => (
          <Chip
            key={each}
            label={t(`ledger.sorts.${each}`)}
            selected={each === sort}
            onPress={() => setSort(each)}
          />
        ))}
        {side && (side.archived > 0 || filter.archived) && (
          <Chip
            icon="archive-outline"
            label={t('ledger.archived')}
            count={side.archived}
            selected={filter.archived}
            onPress={() => setFilter({ ...filter, band: null, archived: !filter.archived })}
          />
        )}
      </ChipRow>
    </>
  );

  return (
    <Page
      title={t('ledger.title')}
      scroll={false}
      actions={
        <ToolMenu
          title={t('ledger.tools')}
          tools={[
            ['tray-arrow-down', t(`csv.title.${type}`), t('ledger.importHint'), importList],
            ['tray-arrow-up', t('ledger.exportCsv'), t('ledger.exportHint'), csv.ledger],
          ]}
        />
      }
    >
      <PagedList
        list={list}
        header={
          <>
            {totals}
            {!nobodyYet && finder}
          </>
        }
        renderItem={(party) => (
          <PartyRow
            party={party}
            byAge={sort === 'oldest' || filter.band !== null}
            onPress={() => nav.navigate('PartyPage', { id: party.id })}
          />
        )}
        empty={
          filtered ? (
            <Empty
              title={t('ledger.noMatch')}
              hint={t('ledger.noMatchHint')}
              action={{ label: t('ledger.clearFilters'), onPress: () => setFilter(EVERYONE) }}
            />
          ) : (
            <Empty
              icon="notebook-outline"
              title={t(`ledger.${type}.empty`)}
              hint={t(`ledger.${type}.emptyHint`)}
              action={{ label: t(`ledger.${type}.addFirst`), onPress: add }}
            />
          )
        }
      />
      <Fab icon="account-plus-outline" label={t(`ledger.${type}.add`)} onPress={add} />
    </Page>
  );
}
