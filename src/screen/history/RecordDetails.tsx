import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import type { Wording } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { receiptLines } from '@/src/documents/receipt';
import { sumRows } from '@/src/documents/receiptSums';
import { dotted, recordMoment, voidNote } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { kindOf } from '@/src/rules/kinds';
import type { LinkedRecord } from '@/src/types/records';

/** List rows bring their own margin. */
const flush = { marginHorizontal: -space.lg };
const LINES_AT_A_TIME = 60;

const tradeRows = (linked: LinkedRecord, wording: Wording) =>
  receiptLines(linked, wording).map(({ name, detail, amount, usualPrice, returned }) => ({
    title: name,
    subtitle: dotted(detail, usualPrice && wording.t('sell.usually', { price: usualPrice })),
    value: amount,
    badge: returned ? ({ label: returned, tone: 'amber' } as const) : null,
  }));

const stockRows = ({ record }: LinkedRecord, { t, format }: Wording) =>
  record.lines.map(({ name, unitCost, qty, unit }) => ({
    title: name,
    subtitle: unitCost === null ? t('history.unknownCost') : format.money(unitCost),
    value: qty === 0 ? null : format.qty(qty, unit),
  }));

/** A record's lines and sums, as its receipt has them, and the owner's note. */
export function RecordDetails({ id }: { id: string }) {
  return <Loaded query={useRead('getRecord', id)}>{(linked) => <Details linked={linked} />}</Loaded>;
}

function Details({ linked }: { linked: LinkedRecord }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const { record } = linked;
  const struck = record.voidedAt !== null;
  const rows = (kindOf(record).total === null ? stockRows : tradeRows)(linked, wording);
  return (
    <View style={{ gap: space.sm }}>
      <Notice tone="stone" text={voidNote(record, wording)} />
      <Text variant="second">{dotted(recordMoment(record, wording.format), record.partyName)}</Text>
      {record.note !== null && <Text>{record.note}</Text>}
      <View style={flush}>
        {rows.slice(0, shown).map((row, position) => (
          <ListRow key={position} {...row} struck={struck} />
        ))}
      </View>
      {rows.length > shown && (
        <Button
          kind="text"
          label={t('history.moreLines', { n: rows.length - shown })}
          onPress={() => setShown(2 * shown)}
        />
      )}
      {sumRows(linked, wording).map(({ label, value, strong, tone }, position) => (
        <ValueRow key={position} label={label} value={value} strong={strong} tone={tone} struck={struck} />
      ))}
    </View>
  );
}
