import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useList, useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useToday } from '@/src/hooks/useToday';
import { dueRanges } from '@/src/rules/dues';
import { viewsOf } from '@/src/rules/ledger';
import type { Party } from '@/src/types/parties';
import type { LedgerView } from '@/src/types/queries';
import type { PartyType } from '@/src/types/records';
import { Bands } from './Bands';
import { DueRow } from './DueRow';
import { LedgerTools, type PartySort } from './LedgerTools';
import { PartyRow } from './PartyRow';
import { SideSwitch } from './SideSwitch';
import { ViewChips } from './ViewChips';

const EVERYONE: { view: LedgerView; band: number | null } = { view: 'all', band: null };

export function LedgerScreen() {
  const { t } = useTranslation();
  const nav = useNav();
  const today = useToday();
  const [type, setType] = useState<PartyType>('customer');
  const [sort, setSort] = useState<PartySort>('amount');
  const [text, setText] = useState('');
  const [chosen, choose] = useState(EVERYONE);
  const summary = useRead('ledgerSummary');
  const side = summary.data?.[type];
  // A search looks through the whole book, and gives its room to the results.
  const searching = text.trim() !== '';
  const { view, band } = !searching && side && viewsOf(side).includes(chosen.view) ? chosen : EVERYONE;
  const list = useList('listParties', searching ? { text, sort } : { type, sort, view, band });
  const hasParties =
    !summary.data || Object.values(summary.data).some(({ count, archived }) => count + archived > 0);
  const add = () => nav.navigate('PartyEditor', { type });

  function rowOf(party: Party) {
    const row = { party, today, onPress: () => nav.navigate('PartyPage', { id: party.id }) };
    if (view === 'due') return <DueRow {...row} range={dueRanges(today)[band ?? -1]} />;
    return (
      <PartyRow
        {...row}
        detail={searching ? 'contact' : view === 'age' || sort === 'oldest' ? 'age' : 'last'}
      />
    );
  }

  const hasViews = side !== undefined && viewsOf(side).length > 1;
  const header = (
    <View style={hasViews && styles.header}>
      <SideSwitch sides={summary.data} value={type} onChange={setType} />
      {hasViews && (
        <ViewChips side={side} value={view} onChange={(next) => choose({ view: next, band: null })} />
      )}
      {(view === 'due' || view === 'age') && (
        <Bands type={type} by={view} chosen={band} onChoose={(next) => choose({ view, band: next })} />
      )}
    </View>
  );

  const empty = searching ? (
    <Empty
      title={t('ledger.noMatch')}
      hint={t('ledger.noMatchHint')}
      action={{ label: t('ledger.clearFilters'), onPress: () => setText('') }}
    />
  ) : band !== null ? (
    <Empty
      title={t('ledger.noneInBand')}
      action={{ label: t('ledger.clearFilters'), onPress: () => choose({ view, band: null }) }}
    />
  ) : (
    <Empty
      icon="notebook-outline"
      title={t(`ledger.${type}.empty`)}
      hint={t(`ledger.${type}.emptyHint`)}
      action={{ label: t(`ledger.${type}.addFirst`), onPress: add }}
    />
  );

  return (
    <Page
      title={t('ledger.title')}
      scroll={false}
      actions={
        <LedgerTools
          type={type}
          sort={!hasParties || view === 'due' || view === 'age' ? null : sort}
          onSort={setSort}
        />
      }
      controls={hasParties && <SearchBox label={t('ledger.search')} value={text} onChangeText={setText} />}
    >
      {/* The list measures its header, so it waits for both answers and is laid out once. */}
      {!summary.isPending && !list.isPending && (
        <PagedList
          key={String(searching)}
          list={list}
          header={!searching && header}
          renderItem={rowOf}
          empty={empty}
        />
      )}
      <Fab icon="account-plus-outline" label={t(`ledger.${type}.add`)} onPress={add} />
    </Page>
  );
}

// The chips bring room of their own.
const styles = StyleSheet.create({ header: { marginBottom: -space.md } });
