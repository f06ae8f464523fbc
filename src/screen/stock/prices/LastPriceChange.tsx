import { useState } from 'react';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useRead, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { plainPercent } from '@/src/rules/numbers';

/** Names the latest change of many prices, and offers to take it back. */
export function LastPriceChange({ onTakenBack }: { onTakenBack: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const last = useRead('lastPriceChange').data;
  const undoing = useWrite('takeBackPriceChange', {
    saved: (total) => t('stock.prices.takenBack', { total }),
  });
  const [askedOf, setAskedOf] = useState<string | null>(null);
  if (!last) return null;

  const { id, day, rule, count } = last;
  const size = Math.abs(rule.value);
  const by =
    rule.by === 'amount'
      ? format.money(size)
      : t('stock.page.percent', { percent: plainPercent(size, format.language) });
  const aim = rule.by === 'margin' ? 'toMargin' : rule.value > 0 ? 'raise' : 'lower';
  const words = t(`stock.prices.last.${aim}`, { day: format.day(day), by, total: count });

  return (
    <>
      <Notice
        tone="accent"
        text={words}
        action={{ label: t('stock.prices.takeBack'), onPress: () => setAskedOf(id) }}
      />
      <ConfirmDialog
        visible={askedOf === id}
        title={t('stock.prices.takeBackTitle')}
        message={`${words}. ${t('stock.prices.takeBackBody')}`}
        confirmLabel={t('stock.prices.takeBack')}
        busy={undoing.pending}
        error={undoing.error}
        onConfirm={async () => (await undoing.run(id)) && onTakenBack()}
        onCancel={() => setAskedOf(null)}
      />
    </>
  );
}
