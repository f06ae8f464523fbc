import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { RangePicker } from '@/components/organisms/RangePicker/RangePicker';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { problemText, useTranslation } from '@/lib/i18n';
import { rangeText } from '@/src/documents/reportWords';
import { statementHtml } from '@/src/documents/statement';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { useShare } from '@/src/hooks/useShare';
import { useToday } from '@/src/hooks/useToday';
import { ALL_TIME, sameRange, spanOf, steppedRange } from '@/src/rules/days';
import type { Party } from '@/src/types/parties';
import { useBalanceWords } from './useBalanceWords';

const PERIODS = ['all', 'month', 'lastMonth'] as const;

interface Props {
  party: Party;
  start: (typeof PERIODS)[number];
  onClose: () => void;
}

export function StatementSheet({ party, start, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const { shopName, shopDetails } = useSettings();
  const today = useToday();
  const month = spanOf(today, 'month');
  const ranges = {
    all: ALL_TIME,
    month: { from: month.from, to: today },
    lastMonth: steppedRange(month, -1),
  };
  const [range, setRange] = useState(ranges[start]);
  const [picking, setPicking] = useState(false);
  const [withNotes, setWithNotes] = useState(false);
  const period = PERIODS.find((each) => sameRange(ranges[each], range));
  const { data: statement, error } = useRead('statement', party.id, range);
  const sharing = useShare();
  const unread = error && problemText(error, 'kit.loadFailed');

  async function share() {
    if (!statement) return;
    const name = `${t('ledger.statement.title')} ${party.name} ${statement.range.to}`;
    const html = () => statementHtml(statement, { shopName, shopDetails, withNotes }, { t, format });
    if (await sharing.pdf(() => ({ name, html: html() }))) onClose();
  }

  return (
    <>
      <Sheet
        visible
        title={t('ledger.statement.title')}
        onClose={onClose}
        footer={
          <Button
            icon="file-pdf-box"
            label={t('ledger.statement.share')}
            disabled={!statement}
            busy={sharing.busy}
            onPress={share}
          />
        }
      >
        <ChipRow wrap label={t('ledger.statement.period')}>
          {PERIODS.map((each) => (
            <Chip
              key={each}
              label={t(`ledger.statement.periods.${each}`)}
              selected={each === period}
              onPress={() => setRange(ranges[each])}
            />
          ))}
          <Chip
            icon="calendar-blank-outline"
            label={period ? t('ledger.statement.periods.custom') : rangeText(range, format)}
            selected={!period}
            onPress={() => setPicking(true)}
          />
        </ChipRow>
        <ValueRow
          label={t('ledger.statement.broughtForward')}
          value={statement ? describe(party.type, statement.broughtForward).text : '…'}
        />
        <ValueRow label={t('ledger.statement.rows')} value={String(statement?.rows.length ?? '…')} />
        <ValueRow
          label={t('ledger.statement.closing')}
          value={statement ? describe(party.type, statement.closing).text : '…'}
        />
        {statement?.rows.some(({ record }) => record.note !== null) && (
          <SwitchRow
            label={t('ledger.statement.notes')}
            hint={t('ledger.statement.notesHint', { name: party.name })}
            value={withNotes}
            onChange={setWithNotes}
          />
        )}
        <Notice text={unread} />
      </Sheet>
      <RangePicker
        formatRange={(days) => rangeText(days, format)}
        visible={picking}
        value={period === 'all' ? ranges.month : range}
        today={today}
        onPick={(picked) => {
          setRange(picked);
          setPicking(false);
        }}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
