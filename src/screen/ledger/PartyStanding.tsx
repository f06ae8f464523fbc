import { View } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { Panel } from '@/components/atom/Panel/Panel';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { passesLimit } from '@/src/rules/balance';
import { daysBetween } from '@/src/rules/days';
import type { Party } from '@/src/types/records';
import { useBalanceWords } from './useBalanceWords';

export function PartyStanding({ party }: { party: Party }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const today = useToday();
  const describe = useBalanceWords();
  const { type, balance, owedSince, creditLimit, phone, note } = party;
  const { amount, words, tone } = describe(type, balance);
  const days = owedSince ? daysBetween(owedSince, today) : 0;
  return (
    <Panel>
      <View role="group" aria-label={t('ledger.money.now')} style={layout.wrap}>
        <Text variant="amount" tone={tone}>
          {amount}
        </Text>
        <Text tone={tone}>{words}</Text>
        {party.archived && <Badge label={t('ledger.archived')} />}
        {passesLimit(party, balance) && <Badge label={t('ledger.overLimit')} tone="amber" />}
      </View>
      {owedSince ? (
        <ValueRow
          label={t('ledger.page.owedSince')}
          value={days > 0 ? t('ledger.page.since', { day: day(owedSince), days }) : t('common.today')}
        />
      ) : null}
      {creditLimit !== null && <ValueRow label={t('ledger.page.limit')} value={money(creditLimit)} />}
      {phone ? <ValueRow label={t('ledger.page.phone')} value={phone} /> : null}
      {note ? <Text variant="second">{note}</Text> : null}
    </Panel>
  );
}
