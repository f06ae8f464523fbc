import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useRead, useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { ONE, percentOf } from '@/src/rules/money';
import { listPriceOf } from '@/src/rules/prices';
import { stockValue } from '@/src/rules/stock';
import type { Product } from '@/src/types/products';
import { StockAdjuster } from './form/StockAdjuster';
import { useStockWords } from './useStockWords';

interface Props {
  product: Product;
}

export function ProductOverview({ product }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <OnShelf product={product} />
      <Particulars product={product} />
      <BoughtFrom product={product} />
      <Heading>{t('stock.page.movements')}</Heading>
    </>
  );
}

function OnShelf({ product }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const { qty, packs } = useFormat();
  const badge = useStockWords().badge(product);
  const { id, name, quantity, unit, pack, tracked, counted, archived } = product;
  const archiving = useWrite('setProductArchived', { saved: t('stock.removal.restored', { name }) });
  const [adjusting, setAdjusting] = useState(false);
  const bought = useRead('productSuppliers', id).data ?? [];
  const suppliers = useRead('ledgerSummary').data?.supplier.count ?? 0;

  return (
    <Panel>
      <View style={layout.wrap}>
        {tracked && counted && (
          <View style={styles.growing}>
            <Text variant="caption">{t('stock.page.inStock')}</Text>
            <Text variant="amount" tone={badge?.tone}>
              {packs(quantity, pack?.size, unit)}
            </Text>
            {pack && quantity >= pack.size && <Text variant="second">{qty(quantity, unit)}</Text>}
          </View>
        )}
        {badge && <Badge {...badge} />}
      </View>
      <Notice text={archiving.error} />
      {archived && (
        <Button
          label={t('stock.removal.restore')}
          busy={archiving.pending}
          onPress={() => archiving.run(id, false)}
        />
      )}
      {tracked && !archived && (
        <>
          {!counted && <Text variant="second">{t('stock.page.notCountedHint')}</Text>}
          <Button label={t('stock.adjust.title')} onPress={() => setAdjusting(true)} />
          <View style={layout.tiles}>
            <Button
              kind="secondary"
              label={t('stock.page.buy')}
              style={styles.growing}
              onPress={() =>
                nav.navigate('PurchaseEditor', { lines: [{ productId: id, qty: pack?.size ?? ONE }] })
              }
            />
            {(bought.length > 0 || suppliers > 0) && (
              <Button
                kind="secondary"
                label={t('stock.page.sendBack')}
                style={styles.growing}
                onPress={() => nav.navigate('PurchaseEditor', { sendBack: { productId: id } })}
              />
            )}
          </View>
        </>
      )}
      {adjusting && <StockAdjuster product={product} onClose={() => setAdjusting(false)} />}
    </Panel>
  );
}

function Particulars({ product }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const { money, qty } = useFormat();
  const { defaultLowStock } = useSettings();
  const { salePrice, costPrice, wholesalePrice, pack, family, lowStock, unit, tracked, counted } = product;
  const percent = costPrice === null ? null : percentOf(salePrice - costPrice, salePrice);
  const threshold =
    lowStock === null ? t('stock.page.shopDefault', { qty: qty(defaultLowStock) }) : qty(lowStock, unit);
  const rows = [
    ['editor.salePrice', money(salePrice)],
    ['editor.wholesalePrice', wholesalePrice !== null && money(wholesalePrice)],
    ['editor.packSize', pack && qty(pack.size, unit)],
    ['editor.packPrice', pack && money(listPriceOf(product, { inPacks: true }))],
    ['editor.costPrice', costPrice === null ? t('stock.editor.unknown') : money(costPrice)],
    ['page.margin', percent !== null && t('stock.page.percent', { percent })],
    ['value', tracked && counted && costPrice !== null && money(stockValue(product))],
    ['editor.lowStock', tracked && (product.warnLow ? threshold : t('stock.page.warningOff'))],
    ['editor.code', product.codes.join('\n')],
    ['editor.packCode', pack?.code],
    ['editor.category', product.category],
  ] as const;
  return (
    <Panel>
      {rows.map(([label, value]) =>
        value ? <ValueRow key={label} label={t(`stock.${label}`)} value={value} /> : null,
      )}
      {family && (
        <ValueRow
          label={t('stock.family.otherSizes')}
          value=""
          onPress={() => nav.navigate('FamilyPage', { id: family.id }, { pop: true })}
        />
      )}
    </Panel>
  );
}

function BoughtFrom({ product }: Props) {
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const suppliers = useRead('productSuppliers', product.id).data ?? [];
  if (suppliers.length === 0) return null;
  return (
    <>
      <Heading>{t('stock.page.suppliers')}</Heading>
      <Panel flush>
        {suppliers.map(({ recordId, partyName, day, unitCost }) => (
          <ListRow
            key={recordId}
            title={partyName ?? t('ledger.supplier.none')}
            subtitle={format.day(day)}
            value={format.money(unitCost)}
            onPress={() => nav.push('Record', { id: recordId })}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1, flexShrink: 1 } });
