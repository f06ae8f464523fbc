import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { Text } from '@/components/ui/Text/Text';
import type { Wording } from '@/lib/format';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { dotted, lineName } from '@/src/documents/recordWords';
import { Refusal } from '@/src/rules/refusal';
import { refundFor, type leftToReturn } from '@/src/rules/sale';
import { readQuantity, type TypedQuantity } from '@/src/rules/shelfCount';
import { QuantityInputs } from '@/src/screen/stock/QuantityInputs';

/** A sale's line with what was typed for it. One that was sold in cases comes back in cases and singles. */
export function readReturn(
  { line, before, left }: ReturnType<typeof leftToReturn>[number],
  typed: TypedQuantity,
  { t, format }: Wording,
) {
  const { position, unit, packSize: size } = line;
  const measure = { unit, pack: size === null ? null : { size, price: null, code: null } };
  const read = readQuantity(measure, typed, format.language) ?? 0;
  const answer = typeof read === 'number' && read > left ? new Refusal('returnTooMuch') : read;
  const qty = answer instanceof Refusal ? 0 : answer;
  const [packs, loose] = size === null ? [0, left] : [Math.floor(left / size), left % size];
  return {
    position,
    measure,
    typed,
    qty,
    name: lineName(line, t),
    hint: dotted(
      t('history.returnable', { qty: format.packs(left, size, unit) }),
      format.money(refundFor(line, before, left)),
    ),
    error: answer instanceof Refusal ? problemText(answer) : null,
    refund: refundFor(line, before, qty),
    all: { packs: packs > 0 ? String(packs) : '', loose: loose > 0 ? format.qty(loose) : '' },
  };
}

interface Props {
  row: ReturnType<typeof readReturn>;
  onChange: (typed: TypedQuantity) => void;
}

export function ReturnRow({ row: { name, hint, measure, typed, error, all }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="name">{name}</Text>
          <Text variant="caption">{hint}</Text>
        </View>
        <Button kind="text" label={t('history.returnAll')} onPress={() => onChange(all)} />
      </View>
      <QuantityInputs
        label={name}
        product={measure}
        typed={typed}
        invalid={error !== null}
        onChange={onChange}
      />
      {error !== null && <ErrorLine text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs } });
