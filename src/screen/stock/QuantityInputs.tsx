import { StyleSheet, View } from 'react-native';
import { Input, type InputProps } from '@/components/atom/Input/Input';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import type { TypedQuantity } from '@/src/rules/shelfCount';
import type { Product } from '@/src/types/products';

interface Props extends Pick<
  InputProps,
  'label' | 'invalid' | 'autoFocus' | 'onScan' | 'onUndo' | 'onSubmitEditing'
> {
  product: Pick<Product, 'unit' | 'pack'>;
  typed: TypedQuantity;
  onChange: (typed: TypedQuantity) => void;
}

/** A quantity in the product's unit, with a field for whole cases before it if the product has a pack. */
export function QuantityInputs({
  product: { pack, unit },
  typed: { packs, loose },
  onChange,
  label,
  autoFocus,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const part = (name: keyof TypedQuantity, suffix: string, own: Pick<InputProps, 'label' | 'autoFocus'>) => (
    <View style={layout.fill}>
      <Input
        {...rest}
        {...own}
        inputMode="decimal"
        selectTextOnFocus
        value={{ packs, loose }[name]}
        onChangeText={(text) => onChange({ packs, loose, [name]: text })}
        style={styles.number}
        after={
          <Text variant="second" style={styles.suffix}>
            {suffix}
          </Text>
        }
      />
    </View>
  );
  return (
    <View style={layout.row}>
      {pack && part('packs', t('stock.cases'), { label: `${label} (${t('stock.cases')})`, autoFocus: false })}
      {pack && <Text aria-hidden>+</Text>}
      {part('loose', t(`units.${unit}`), { label, autoFocus })}
    </View>
  );
}

const styles = StyleSheet.create({ number: { paddingRight: 0 }, suffix: { paddingRight: space.sm } });
