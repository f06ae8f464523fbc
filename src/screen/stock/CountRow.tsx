import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { Input } from '@/components/atom/Input/Input';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import type { Product } from '@/src/types/records';
import { readCount } from './shelfCount';
import { useStockWords } from './useStockWords';

interface Props {
  product: Product;
  typed: string;
  onChange: (typed: string) => void;
  /** Given for a scanned product, whose field takes the focus until Enter. */
  onDone?: () => void;
}

export function CountRow({ product, typed, onChange, onDone }: Props) {
  const { t } = useTranslation();
  const { qty, language } = useFormat();
  const words = useStockWords();
  const count = typed.trim() === '' ? null : readCount(product, typed, language);
  const delta = count?.success ? count.data - product.quantity : null;
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <View style={styles.words}>
          <Text variant="name" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="second">
            {t('stock.count.expected', { qty: qty(product.quantity, product.unit) })}
          </Text>
          {delta === 0 && <Badge label={t('stock.count.matches')} tone="teal" />}
          {delta ? <Badge {...words.change(delta, product.unit)} /> : null}
        </View>
        <View style={styles.field}>
          <Input
            label={t('stock.count.counted', { name: product.name })}
            placeholder={t('stock.count.onShelf')}
            inputMode="decimal"
            selectTextOnFocus
            autoFocus={Boolean(onDone)}
            invalid={count?.success === false}
            value={typed}
            onChangeText={onChange}
            onSubmitEditing={onDone}
          />
        </View>
      </View>
      {count?.error && (
        <Text role="alert" variant="caption" tone="red">
          {problemText(count.error.issues[0]?.message)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  words: { flex: 3, alignItems: 'flex-start' },
  field: { flex: 2 },
});
