import { StyleSheet, View } from 'react-native';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { Input, type InputProps } from '@/components/atom/Input/Input';
import { Text } from '@/components/ui/Text/Text';
import { layout, space } from '@/lib/theme';

export interface FieldProps extends InputProps {
  error?: string | null;
  hint?: string | null;
  /** A currency or a unit, shown after the text. */
  suffix?: string;
  /** The decimal keypad; the text is selected on focus. */
  numeric?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Field({ error, hint, suffix, numeric, grow, after, ...input }: FieldProps) {
  const unit = suffix ? (
    <Text variant="second" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
  return (
    <View style={[styles.field, grow && layout.fill]}>
      <Text variant="label" tone="muted">
        {input.label}
      </Text>
      <Input
        inputMode={numeric ? 'decimal' : undefined}
        selectTextOnFocus={numeric}
        invalid={Boolean(error)}
        after={after ?? unit}
        {...input}
      />
      {error ? <ErrorLine text={error} /> : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs }, suffix: { paddingRight: space.md } });
