import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { MonthGrid } from '@/components/molecules/MonthGrid/MonthGrid';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { termsText } from '@/src/documents/ledgerWords';
import { useFormat } from '@/src/hooks/useFormat';
import { ALL_TIME, addMonths, oneDay } from '@/src/rules/days';
import { chosenTerms, quickDues } from '@/src/rules/dues';
import type { DueDraft } from '@/src/types/drafts';
import type { Party } from '@/src/types/parties';
import type { Day, Money } from '@/src/types/records';
import { Instalments } from './Instalments';

interface Props {
  /** `{}` follows the party's usual term. Spread it into the draft as it is. */
  value: DueDraft;
  /** Always names both `due` and `instalments`, so it can be merged into a draft. */
  onChange: (value: DueDraft) => void;
  party: Pick<Party, 'termDays'>;
  /** The debt's own day. */
  day: Day;
  /** What is left to owe after any part paid now. Without it, no instalments are offered. */
  amount?: Money;
  /** For a sheet that is about nothing else. */
  unfolded?: boolean;
}

/** When a debt falls due: one line that says so, and unfolds into the choices. */
export function DueFields({ value, onChange, party, day, amount, unfolded = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(unfolded);
  const [picking, setPicking] = useState(false);
  const choices = useAttention(open && !unfolded ? t('ledger.due.date') : null);
  const terms = chosenTerms(value, day, party);
  const { due, instalments } = terms;
  const usual = party.termDays !== null && t('ledger.due.usual', { days: party.termDays });
  const isUsual = usual !== false && value.due === undefined;
  const quick = quickDues(day);
  const tooEarly = due !== null && due < day;
  const summary = termsText(terms, { t, format });
  const choose = (next: DueDraft['due']) =>
    onChange({ due: next, instalments: next === null ? 1 : instalments });

  if (!open && !tooEarly) {
    const offer = t(amount === undefined ? 'ledger.due.add' : 'ledger.due.addOrSplit');
    return (
      <Button
        kind="secondary"
        icon="calendar-clock-outline"
        label={summary || offer}
        style={styles.folded}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
    );
  }

  return (
    <View ref={choices} collapsable={false} style={styles.fields}>
      <ChipRow wrap label={summary || t('ledger.due.date')}>
        <Chip label={t('ledger.due.none')} selected={due === null} onPress={() => choose(null)} />
        {usual && <Chip label={usual} selected={isUsual} onPress={() => choose(undefined)} />}
        {quick.map(([name, on]) => (
          <Chip
            key={name}
            label={t(`ledger.due.quick.${name}`)}
            selected={value.due === on}
            onPress={() => choose(on)}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={t('ledger.due.pick')}
          selected={Boolean(value.due) && !quick.some(([, on]) => on === due)}
          onPress={() => setPicking(true)}
        />
      </ChipRow>
      <Notice text={tooEarly ? t('problems.dueTooEarly') : null} />
      {amount !== undefined && (
        <Instalments
          amount={amount}
          terms={terms}
          onChange={(count) => onChange({ due: due ? value.due : addMonths(day, 1), instalments: count })}
        />
      )}
      <Sheet visible={picking} title={t('ledger.due.date')} onClose={() => setPicking(false)}>
        <MonthGrid
          marked={oneDay(due ?? day)}
          min={day}
          max={ALL_TIME.to}
          onPick={(picked) => {
            setPicking(false);
            choose(picked);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ folded: { justifyContent: 'flex-start' }, fields: { gap: space.xs } });
