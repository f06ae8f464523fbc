import { View } from 'react-native';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { sumRows } from '@/src/documents/receipt';
import { dotted, lineDetail, lineName, recordMoment, voidNote } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import type { Line, RecordKind } from '@/src/types/records';

/** List rows bring their own margin. */
const flush = { marginHorizontal: -space.lg };

const WITHOUT_MONEY: RecordKind[] = ['start', 'adjust', 'cost', 'void'];

/** A record's lines and sums, as its receipt has them. */
export function RecordDetails({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRead('getRecord', id);

  const stockLine = (line: Line, kind: RecordKind) => ({
    subtitle: line.unitCost === null ? t('history.unknownCost') : format.money(line.unitCost),
    value: kind === 'cost' ? null : format.qty(line.qty, line.unit),
  });
  const tradeLine = (line: Line) => ({ subtitle: lineDetail(line, format), value: format.money(line.total) });

  return (
    <Loaded query={query}>
      {({ record, children }) => {
        const { kind, voidedAt } = record;
        const hasMoney = !WITHOUT_MONEY.includes(kind);
        const struck = voidedAt !== null;
        return (
          <View style={{ gap: space.sm }}>
            <Notice tone="stone" text={voidedAt && voidNote(voidedAt, { t, format })} />
            <Text variant="second">{dotted(recordMoment(record, format), record.partyName)}</Text>
            <View style={flush}>
              {record.lines.map((line) => (
                <ListRow
                  key={line.position}
                  title={lineName(line, t)}
                  struck={struck}
                  {...(hasMoney ? tradeLine(line) : stockLine(line, kind))}
                />
              ))}
            </View>
            {hasMoney &&
              sumRows(record, children, { t, format }).map((row) => (
                <ValueRow key={row.label} {...row} struck={struck} />
              ))}
            {record.note !== null && <Text>{record.note}</Text>}
          </View>
        );
      }}
    </Loaded>
  );
}
