import { useState } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import { useTranslation } from '@/lib/i18n';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import { PARTY_SORTS } from '@/src/types/queries';
import type { PartyType } from '@/src/types/records';

export type PartySort = (typeof PARTY_SORTS)[number];

interface Props {
  type: PartyType;
  /** Null while the list has an order of its own. */
  sort: PartySort | null;
  onSort: (sort: PartySort) => void;
}

/** What stands beside the Ledger's title. */
export function LedgerTools({ type, sort, onSort }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const csv = useCsvExport();
  const [sorting, setSorting] = useState(false);
  const importList = () => nav.navigate('Import', { kind: 'parties', type });
  return (
    <>
      {sort && <IconButton icon="sort" label={t('ledger.sort')} onPress={() => setSorting(true)} />}
      <ToolMenu
        title={t('ledger.tools')}
        tools={[
          ['tray-arrow-down', t(`csv.title.${type}`), t('ledger.importHint'), importList],
          ['tray-arrow-up', t('ledger.exportCsv'), t('ledger.exportHint'), csv.ledger],
        ]}
      />
      {sorting && (
        <Sheet visible title={t('ledger.sort')} onClose={() => setSorting(false)}>
          <ChipRow wrap>
            {PARTY_SORTS.map((each) => (
              <Chip
                key={each}
                label={t(`ledger.sorts.${each}`)}
                selected={each === sort}
                onPress={() => {
                  setSorting(false);
                  onSort(each);
                }}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
