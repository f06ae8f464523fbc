import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useReceipt } from '@/src/hooks/useReceipt';
import { RecordDetails } from '@/src/screen/history/RecordDetails';
import { dismissReceipt, type FinishedSale } from '@/src/store/cart';
import { ChangeDue } from './ChangeDue';

/** It covers no product and blocks no tap, so the next sale starts without closing it. */
export function SaleReceipt({ sale }: { sale: FinishedSale }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  const { share } = useReceipt();
  const [expanded, setExpanded] = useState(false);

  const title = t('sell.receipt', { number: sale.number });
  const buttons = (
    <View style={layout.columns}>
      <Button grow kind="secondary" label={t('sell.share')} onPress={() => void share(sale.id)} />
      <Button label={t('sell.newSale')} onPress={dismissReceipt} />
    </View>
  );

  return (
    <View style={styles.receipt}>
      <Tap onPress={() => setExpanded(true)} style={styles.summary}>
        <Icon name="check-circle" size={28} tone="green" />
        <View role="status" style={layout.fill}>
          <View style={styles.headings}>
            <Text variant="label" tone="green">
              {t('sell.saved')}
            </Text>
            <Text variant="label" tone="green">
              {title}
            </Text>
          </View>
          <Text variant="figure" tone="green">
            {money(sale.total)}
          </Text>
        </View>
        <Icon name="chevron-up" tone="green" />
      </Tap>
      {sale.change !== null && <ChangeDue amount={sale.change} />}
      {!expanded && buttons}
      <Sheet visible={expanded} title={title} onClose={() => setExpanded(false)} footer={buttons}>
        <RecordDetails id={sale.id} />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  receipt: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.panel,
    backgroundColor: tones.green.tint,
  },
  headings: { ...layout.wrap, justifyContent: 'space-between' },
  summary: { ...layout.row, minHeight: size.touch, paddingHorizontal: space.xs },
}));
