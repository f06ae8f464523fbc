import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { saleSplit } from '@/src/rules/figureParts';
import { goesBack } from '@/src/rules/kinds';
import type { DayRange, Method, RecordKind, ShopRecord } from '@/src/types/records';
import { DateChip } from './DateChip';
import { RecordList } from './RecordList';

interface Props {
  title: string;
  kinds: RecordKind[];
  searchLabel: string;
  /** Those by which the list can be narrowed. */
  methods?: readonly Method[];
  /** For a shop that has no such records yet. */
  empty: ReactNode;
  children?: ReactNode;
}

const totalWithSign = (record: ShopRecord) => (goesBack(record) ? -record.total : record.total);

/** Goods that changed hands and those that came back, to search and to narrow by date. */
export function HistoryPage({ kinds, searchLabel, methods = [], empty, children, ...page }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const [text, setText] = useState('');
  const [range, setRange] = useState<DayRange>();
  const [method, setMethod] = useState<Method>();
  const list = useList('listRecords', { kinds, text, range, method });
  const narrowed = Boolean(text || range || method);

  const controls = (
    <>
      <SearchBox label={searchLabel} value={text} onChangeText={setText} />
      <ChipRow>
        <DateChip range={range} onChange={setRange} />
        {methods.map((each) => (
          <Chip
            key={each}
            label={t(`methods.${each}`)}
            selected={each === method}
            onPress={() => setMethod(each === method ? undefined : each)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Page {...page} onBack={nav.goBack} controls={controls} scroll={false}>
      <RecordList
        key={[range?.from, range?.to, method].join()}
        list={list}
        amountOf={(record) => (method && record.kind === 'sale' ? saleSplit[method] : totalWithSign)(record)}
        empty={narrowed ? <Empty title={t('history.noMatch')} hint={t('history.noMatchHint')} /> : empty}
      />
      {children}
    </Page>
  );
}
