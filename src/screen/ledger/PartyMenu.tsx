import type { ComponentProps } from 'react';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import { useTranslation } from '@/lib/i18n';
import { otherWay } from '@/src/rules/balance';
import type { Party } from '@/src/types/parties';
import { ENTRY_REASONS } from '@/src/types/records';
import type { PartyTask } from './PartySheets';

const ENTRY_ICONS = {
  charge: 'plus-box-outline',
  writeOff: 'eraser',
  correction: 'minus-box-outline',
} as const;

interface Props {
  party: Party;
  hasGoods: boolean;
  onTask: (task: PartyTask) => void;
}

/** What is seldom needed, each with what it does to the books. */
export function PartyMenu({ party: { type, balance }, hasGoods, onTask }: Props) {
  const { t } = useTranslation();
  const way = otherWay(balance);
  const tools: ComponentProps<typeof ToolMenu>['tools'] = [
    ['cash-refund', t(`ledger.${type}.${way}`), t(`ledger.${type}.${way}Hint`), () => onTask('refund')],
  ];
  for (const reason of ENTRY_REASONS) {
    const hint = t(`ledger.${type}.entryHints.${reason}`);
    tools.push([ENTRY_ICONS[reason], t(`ledger.entries.${reason}`), hint, () => onTask(reason)]);
  }
  if (hasGoods) {
    tools.push([
      'basket-outline',
      t(`ledger.${type}.usual`),
      t('ledger.page.usualHint'),
      () => onTask('usual'),
    ]);
  }
  return <ToolMenu title={t('ledger.page.more')} tools={tools} />;
}
