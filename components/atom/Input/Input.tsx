import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type FocusEvent, type TextInputProps } from 'react-native';
import { family, radius, size, space, themedStyles, typography, useTheme } from '@/lib/theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/**
 * Stands in for `selectTextOnFocus`. iOS skips that with `autoFocus`, Android repeats it when the field next moves,
 * and react-native-web runs it on a timer, which swallows the first keys of a fast typist.
 */
function selectAll({ target }: FocusEvent, text = '') {
  if (Platform.OS === 'web') (target as unknown as HTMLInputElement).select();
  else (target as ComponentRef<typeof TextInput>).setSelection(0, text.length);
}

export function Input({
  label,
  invalid,
  before,
  after,
  onFocus,
  onBlur,
  selectTextOnFocus,
  style,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        rest.editable === false && styles.locked,
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.faint}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          if (selectTextOnFocus) selectAll(event, rest.value);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.red.text },
  locked: { backgroundColor: colors.page, borderColor: colors.line },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: family.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: size.row, paddingVertical: space.md, textAlignVertical: 'top' },
}));
