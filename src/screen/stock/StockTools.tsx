import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';

export function StockTools() {
  const { t } = useTranslation();
  const nav = useNav();
  const csv = useCsvExport();
  const [open, setOpen] = useState(false);
  const tools = [
    ['truck-outline', 'reorder', 'reorderHint', () => nav.navigate('Reorder')],
    ['clipboard-check-outline', 'count.title', 'countHint', () => nav.navigate('StockCount')],
    ['percent-outline', 'prices.title', 'pricesHint', () => nav.navigate('PriceChange')],
    ['tray-arrow-down', 'import', 'importHint', () => nav.navigate('Import', { kind: 'products' })],
    ['tray-arrow-up', 'export', 'exportHint', csv.products],
  ] as const;

  return (
    <>
      <Button
        kind="text"
        icon="basket-plus-outline"
        label={t('stock.purchase')}
        style={layout.shrink}
        onPress={() => nav.navigate('PurchaseEditor')}
      />
      <IconButton icon="dots-vertical" label={t('stock.tools')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('stock.tools')} onClose={() => setOpen(false)}>
        <Panel flush>
          {tools.map(([icon, title, hint, start]) => (
            <ListRow
              key={title}
              icon={icon}
              title={t(`stock.${title}`)}
              subtitle={t(`stock.${hint}`)}
              onPress={() => {
                setOpen(false);
                start();
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
