import { useState } from 'react';
import { Shortcuts } from '@/components/molecules/Shortcuts/Shortcuts';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { voidBadge } from '@/src/documents/recordWords';
import { useNav } from '@/src/hooks/navigation';
import { useReceipt } from '@/src/hooks/useReceipt';
import { useSaleLoader } from '@/src/hooks/useSaleLoader';
import { isVoidable, kindOf, sideOf } from '@/src/rules/kinds';
import { isKind } from '@/src/rules/records';
import { leftToReturn } from '@/src/rules/sale';
import type { LinkedRecord } from '@/src/types/records';
import { CorrectionSheet } from './CorrectionSheet';
import { VoidDialog } from './VoidDialog';

/** What can be done with a record: first what follows from it, then what mends it. */
export function RecordActions({ linked }: { linked: LinkedRecord }) {
  const { t } = useTranslation();
  const nav = useNav();
  const receipt = useReceipt();
  const till = useSaleLoader();
  const [task, setTask] = useState<'correct' | 'void' | null>(null);
  const { record, children } = linked;
  const { id } = record;
  if (!isVoidable(record)) return <Text variant="caption">{t('history.fixed')}</Text>;

  const stands = record.voidedAt === null;
  const hasReceipt = record.method !== null && sideOf(record) !== null;
  if (!stands && !hasReceipt) return <Text variant="caption">{voidBadge(record, t)?.label}</Text>;

  const sold = stands && isKind(record, 'sale');
  const returnable = sold && leftToReturn(record, children).length > 0;
  const bought = stands && isKind(record, 'purchase');
  const sendBack = () => nav.push('PurchaseEditor', { sendBack: { purchaseId: id } });
  const close = () => setTask(null);

  function correct() {
    if (sold) till.correct(id);
    else if (record.lines.length > 0) nav.push('PurchaseEditor', { corrects: id });
    else setTask('correct');
  }

  return (
    <>
      <Shortcuts
        actions={[
          hasReceipt && ['printer-outline', t('sell.share'), () => receipt.share(id)],
          hasReceipt && ['message-text-outline', t('history.shareText'), () => receipt.shareText(id)],
          sold && ['repeat', t('history.repeat'), () => till.repeat(id)],
          returnable && [
            'keyboard-return',
            t('history.return'),
            () => nav.push('SaleReturn', { saleId: id }),
          ],
          bought && ['keyboard-return', t('purchase.sendBack.title'), sendBack],
          stands && kindOf(record).correctable && ['pencil-outline', t('history.correct'), correct],
          stands && ['cancel', t('history.void'), () => setTask('void'), 'red'],
        ]}
      />
      {task === 'void' && <VoidDialog linked={linked} onClose={close} />}
      {task === 'correct' && (
        <CorrectionSheet
          record={record}
          onSaved={(saved) => nav.setParams({ id: saved.id })}
          onClose={close}
        />
      )}
    </>
  );
}
