import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { Input } from '@/components/atom/Input/Input';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Field } from '@/components/molecules/Field/Field';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SizeGrid } from '@/components/organisms/SizeGrid/SizeGrid';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { size } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { gridPlace } from '@/src/rules/family';
import { cellKey, memberGrid, type Cell } from '@/src/rules/familyGrid';
import { hasRealStock } from '@/src/rules/stock';
import { typedGrid } from './productDrafts';
import type { FormSection, TypedProduct } from './productFields';

const USUAL_SIZES = ['S, M, L, XL', '36, 38, 40, 42, 44', '36, 37, 38, 39, 40', '40, 41, 42, 43, 44'];

const nameOf = (cell: Cell) => dotted(cell.size, cell.colour);

/** Props for one of a run of fields, in which Enter, a scanner's too, goes on to the next. */
function useRun() {
  const fields = useRef<({ focus: () => void } | null)[]>([]);
  return (index: number) => ({
    ref: (field: { focus: () => void } | null) => void (fields.current[index] = field),
    enterKeyHint: 'next' as const,
    blurOnSubmit: false,
    onSubmitEditing: () => fields.current[index + 1]?.focus(),
  });
}

/** A style's sizes and colours, with a quantity and a code for each pair. */
export function GridInputs({ control, facts, asksStock }: FormSection) {
  const { t } = useTranslation();
  const { language, qty } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { field: sizes } = useController({ control, name: 'sizes' });
  const { field: typedCells } = useController({ control, name: 'cells' });
  const [colours, unit, tracked] = useWatch({ control, name: ['colours', 'unit', 'tracked'] });
  const [codesShown, setCodesShown] = useState(false);
  const [inQuantities, inCodes] = [useRun(), useRun()];

  const grid = typedGrid({ sizes: sizes.value, colours, unit, cells: typedCells.value }, language);
  const saved = grid.problem ? null : memberGrid(grid.axes, facts?.members ?? []);
  const cells = grid.cells.map((cell, index) => ({
    ...cell,
    index,
    member: saved?.cells[index]?.holds?.product,
  }));
  const renamed = saved?.cells.find((cell) => cell.holds && cellKey(cell.holds) !== cellKey(cell));
  const leftOff = saved?.leftOff.find(({ product }) => !product.archived);
  const problem = grid.quantities.find(({ error }) => error)?.error?.issues[0]?.message;

  const change = (index: number, part: Partial<TypedProduct['cells'][number]>) =>
    typedCells.onChange(grid.cells.map((cell, at) => (at === index ? { ...cell, ...part } : cell)));

  const renderCell = ({ index, member, ...cell }: (typeof cells)[number]) => (
    <View style={styles.cell}>
      <Text variant="caption" align="center">
        {gridPlace(cell).label}
      </Text>
      <Input
        {...inQuantities(index)}
        label={t('stock.family.quantityOf', { name: nameOf(cell) })}
        inputMode="decimal"
        selectTextOnFocus
        editable={!member}
        invalid={grid.quantities[index]?.success === false}
        value={member ? (hasRealStock(member) ? qty(member.quantity) : '–') : cell.quantity}
        onChangeText={(quantity) => change(index, { quantity })}
        style={[styles.quantity, { width: size.touch * fontScale }]}
      />
    </View>
  );

  return (
    <>
      <View>
        <FormField
          control={control}
          name="sizes"
          label={t('stock.family.sizes')}
          autoCapitalize="characters"
          placeholder={t('stock.family.sizesExample')}
        />
        {sizes.value === '' && (
          <ChipRow>
            {USUAL_SIZES.map((usual) => (
              <Chip key={usual} label={usual} onPress={() => sizes.onChange(usual)} />
            ))}
          </ChipRow>
        )}
      </View>
      <FormField
        control={control}
        name="colours"
        label={t('stock.family.colours')}
        placeholder={t('stock.family.coloursExample')}
        hint={t('stock.family.listHint')}
        autoCapitalize="words"
      />
      <Notice
        quiet
        tone="amber"
        text={
          renamed?.holds && t('stock.family.renamed', { from: nameOf(renamed.holds), to: nameOf(renamed) })
        }
      />
      <Notice quiet tone="amber" text={leftOff && t('stock.family.leftOff', { name: nameOf(leftOff) })} />
      {cells.length > 0 && tracked && asksStock && (
        <>
          <Text variant="label" tone="muted">
            {t('stock.family.quantities')}
          </Text>
          <SizeGrid
            cells={cells}
            colourOf={(cell) => gridPlace(cell).row}
            keyOf={cellKey}
            renderCell={renderCell}
          />
          {problem ? <ErrorLine text={problemText(problem)} /> : null}
        </>
      )}
      {cells.length > 0 && !codesShown && (
        <Button
          kind="text"
          icon="barcode"
          label={t('stock.family.codes')}
          onPress={() => setCodesShown(true)}
        />
      )}
      {codesShown &&
        cells.map(({ index, member, ...cell }) => (
          <Field
            {...inCodes(index)}
            key={index}
            label={t('stock.family.codeOf', { name: nameOf(cell) })}
            autoCapitalize="none"
            selectTextOnFocus
            value={cell.code ?? member?.codes[0] ?? ''}
            onChangeText={(code) => change(index, { code })}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2 },
  quantity: { flexBasis: 'auto', paddingHorizontal: 0, textAlign: 'center' },
});
