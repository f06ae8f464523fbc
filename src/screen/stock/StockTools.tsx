import { Button } from '@/components/atom/Button/Button';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';

export function StockTools() {
  const { t } = useTranslation();
  const nav = useNav();
  const csv = useCsvExport();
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
      <ToolMenu
        title={t('stock.tools')}
        tools={tools.map(([icon, title, hint, start]) => [
          icon,
          t(`stock.${title}`),
          t(`stock.${hint}`),
          start,
        ])}
      />
    </>
  );
}
