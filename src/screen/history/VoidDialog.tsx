import { useState } from 'react';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { recordTitle } from '@/src/documents/recordWords';
import { SKIP, useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { kindOf } from '@/src/rules/kinds';
import { isKind, standing } from '@/src/rules/records';
import { dismissReceipt } from '@/src/store/cart';
import type { LinkedRecord, ShopRecord } from '@/src/types/records';

const PRICES_NAMED = 5;

export function VoidDialog({ linked, onClose }: { linked: LinkedRecord; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const { record, parent, children } = linked;
  const { run, pending, error } = useWrite('voidRecord', { saved: t('history.voided') });
  const [restorePrices, setRestorePrices] = useState(true);
  const purchaseId = isKind(record, 'purchase') ? record.id : SKIP;
  const sales = useFirstAnswer('salesRecostedBy', purchaseId).data ?? 0;
  const { data: prices, error: unread } = useFirstAnswer('pricesSetBy', purchaseId);
  const oldPrices = (prices ?? []).map(
    ({ product, priceBefore }) => `${product.name}: ${money(product.salePrice)} → ${money(priceBefore)}`,
  );
  const named = (own: ShopRecord) =>
    kindOf(own).total ? `${recordTitle(own, t)}, ${money(own.total)}` : recordTitle(own, t);
  const companions = [
    ...(parent && isKind(record, 'sale') ? [parent] : []),
    ...children.filter((child) => child.voidedAt === null && !isKind(child, 'return')),
  ];
  const blocked = standing(children, 'return').length > 0;

  return (
    <ConfirmDialog
      visible={purchaseId === SKIP || Boolean(prices ?? unread)}
      danger
      title={t('history.voidTitle', { name: named(record) })}
      message={t('history.voidMessage', { day: day(record.day) })}
      confirmLabel={t('history.voidNow')}
      busy={pending}
      disabled={blocked}
      error={blocked ? problemText('returnsFirst') : error}
      onCancel={onClose}
      onConfirm={async () => {
        if (!(await run(record.id, { restorePrices: restorePrices && oldPrices.length > 0 }))) return;
        // The till may still say that it is saved.
        dismissReceipt();
        onClose();
      }}
    >
      {companions.map((companion) => (
        <Text key={companion.id}>{t('history.voidedToo', { name: named(companion) })}</Text>
      ))}
      {sales > 0 && <Text>{t('history.voidRecosts', { sales })}</Text>}
      {oldPrices.length > 0 && (
        <SwitchRow
          label={t('history.restorePrices')}
          hint={oldPrices.slice(0, PRICES_NAMED).join('\n') + (oldPrices.length > PRICES_NAMED ? '\n…' : '')}
          value={restorePrices}
          onChange={setRestorePrices}
        />
      )}
    </ConfirmDialog>
  );
}
