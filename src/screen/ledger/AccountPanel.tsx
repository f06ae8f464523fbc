import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { balanceWords, nearDay, partyMarks } from '@/src/documents/ledgerWords';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { overdueOf } from '@/src/rules/dues';
import type { Party } from '@/src/types/parties';

/** The balance, what is most pressing of it, and who the party is, in a few lines. */
export function AccountPanel({ party, onDues }: { party: Party; onDues: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const wording = { t, format };
  const { type, balance, owedSince, creditLimit, termDays, phone, note } = party;
  const { amount, words, tone } = balanceWords(type, balance, wording);
  const overdue = overdueOf(party, today);
  const [next] = party.dues;
  const facts = dotted(
    owedSince && t('ledger.owedSince', { day: nearDay(owedSince, today, wording) }),
    creditLimit !== null && t('ledger.page.limit', { amount: format.money(creditLimit) }),
    termDays !== null && t('ledger.page.term', { days: termDays }),
    party.wholesale && t('ledger.page.wholesale'),
  );
  return (
    <Panel style={[styles.panel, next && styles.withDue]}>
      <View style={layout.wrap}>
        <View role="group" aria-label={t('ledger.money.now')} style={[layout.wrap, layout.shrink]}>
          <Text variant="amount" tone={tone}>
            {amount}
          </Text>
          <Text tone={tone}>{words}</Text>
        </View>
        {partyMarks({ ...party, dues: [] }, today, t).map((mark) => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
      {facts ? <Text variant="second">{facts}</Text> : null}
      {phone || note ? (
        <Text selectable variant="second" numberOfLines={2}>
          {dotted(phone, note)}
        </Text>
      ) : null}
      {next && (
        <ValueRow
          label={
            overdue > 0
              ? t('ledger.due.spans.overdue')
              : t('ledger.due.on', { day: nearDay(next.day, today, wording) })
          }
          value={format.money(overdue || next.amount)}
          tone={overdue > 0 ? 'red' : undefined}
          onPress={onDues}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: space.sm },
  withDue: { paddingBottom: 0 },
});
