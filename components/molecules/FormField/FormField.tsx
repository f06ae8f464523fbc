import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/molecules/Field/Field';
import { problemText } from '@/lib/i18n';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form. Its schema reports problem codes, which are put into words here. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error?.message;
  return (
    <Field
      {...rest}
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={problem ? problemText(problem) : error}
    />
  );
}
