// What the import does with one row, in words.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { RowProblem } from '@/src/rules/csv/lines';
import type { PlannedParty, PlannedRow } from '@/src/rules/csv/plan';
import { LIMITS } from '@/src/rules/limits';
import type { ProductDraft } from '@/src/types/drafts';
import { partyWords, productWords, type FieldWords } from './fieldWords';

const Block = ({ children }: { children: ReactNode }) => <View style={styles.block}>{children}</View>;

export function ProblemOutcome({ line, name, problem, cell }: RowProblem) {
  const { t } = useTranslation();
  const reason = problem === 'badCount' ? t('csv.wholeQuantity') : problemText(problem);
  return (
    <Block>
      <Text numberOfLines={1}>{dotted(t('csv.line', { line }), name?.slice(0, LIMITS.name))}</Text>
      <Text tone="red">{cell ? `${reason} (${cell.slice(0, LIMITS.name)})` : reason}</Text>
    </Block>
  );
}

function SavedOutcome<Draft extends { name: string }>({
  row,
  words,
}: {
  row: PlannedRow<Draft>;
  words: FieldWords<Draft>;
}) {
  const { t } = useTranslation();
  const { before, after, changed, kept } = row;
  if (!before) return null;
  return (
    <Block>
      <Text variant="name">{before.name}</Text>
      {before.archived && <Badge label={t('csv.archived')} />}
      {changed
        .flatMap((field) => words[field] ?? [])
        .map(({ label, of }) => (
          <Text key={label} variant="second" tone="text">
            {`${label}: ${of(before) || t('csv.none')} → ${of(after) || t('csv.none')}`}
          </Text>
        ))}
      {kept.length > 0 && <Text variant="second">{kept.map((each) => t(`csv.kept.${each}`)).join(' ')}</Text>}
    </Block>
  );
}

export function ProductOutcome(row: PlannedRow<ProductDraft>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (row.before) return <SavedOutcome row={row} words={productWords({ t, format })} />;
  const { name, codes, category, salePrice, costPrice = null, startingQuantity = null, unit } = row.after;
  return (
    <ListRow
      title={name}
      subtitle={dotted(startingQuantity !== null && format.qty(startingQuantity, unit), ...codes, category)}
      value={format.money(salePrice)}
      caption={costPrice === null ? t('csv.noCost') : t('csv.cost', { amount: format.money(costPrice) })}
    />
  );
}

export function PartyOutcome(row: PlannedRow<PlannedParty>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (row.before) return <SavedOutcome row={row} words={partyWords({ t, format })} />;
  const { name, phone, type, balance, owedSince } = row.after;
  return (
    <ListRow
      title={name}
      subtitle={dotted(phone, owedSince && format.day(owedSince))}
      value={format.money(Math.abs(balance))}
      caption={balance === 0 ? null : t(balance < 0 ? 'csv.inCredit' : `csv.owed.${type}`)}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: 2 },
});
