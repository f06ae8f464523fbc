import {
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { i18n } from '@/lib/i18n';
import { MAX_TEXT_SCALE, family, radius, size, space, themedStyles, typography, useTheme } from '@/lib/theme';
import { FirstFocusContext } from './FirstFocus';
import { useScanGuard, type ScanProps } from './useScanGuard';

type NativeInput = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps, ScanProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<NativeInput>;
}

/**
 * Stands in for `selectTextOnFocus`. iOS skips that with `autoFocus`, Android repeats it when the field next moves,
 * and react-native-web runs it on a timer, which swallows the first keys of a fast typist.
 */
function selectAll(input: NativeInput | null, text = '') {
  if (Platform.OS === 'web') (input as unknown as HTMLInputElement | null)?.select();
  else input?.setSelection(0, text.length);
}

export function Input({
  label,
  invalid,
  before,
  after,
  onScan,
  onUndo,
  selectTextOnFocus,
  style,
  ref,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<NativeInput>(null);
  const [focused, setFocused] = useState(false);
  const claimFocus = use(FirstFocusContext);
  const { refusal, noteChange, noteKey, holdsBack } = useScanGuard(rest, { onScan, onUndo });
  const decimal = rest.inputMode === 'decimal';

  const offerFocus = useEffectEvent(() => {
    if (decimal && rest.autoFocus === undefined && rest.editable !== false && claimFocus())
      input.current?.focus();
  });
  const reselect = useEffectEvent(() => selectAll(input.current, rest.value));
  useImperativeHandle(ref, () => input.current as NativeInput, []);
  useLayoutEffect(() => void (rest.autoFocus && claimFocus()), [rest.autoFocus, claimFocus]);
  useEffect(() => offerFocus(), []);
  useEffect(() => void (refusal && reselect()), [refusal]);

  const guarded: TextInputProps = {
    // iOS's decimal pad has no Return key without it.
    enterKeyHint: rest.enterKeyHint ?? 'done',
    // A scanner's Enter must leave the focus here.
    blurOnSubmit: false,
    onChange: noteChange,
    onKeyPress: noteKey,
    onSubmitEditing(event) {
      if (holdsBack(event)) return;
      if (rest.blurOnSubmit !== false) input.current?.blur();
      rest.onSubmitEditing?.(event);
    },
  };

  return (
    <>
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
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.faint}
          {...rest}
          {...((decimal || onScan) && guarded)}
          ref={input}
          onFocus={(event) => {
            claimFocus();
            setFocused(true);
            // With `autoFocus`, a browser focuses before the ref is set.
            if (selectTextOnFocus) selectAll(event.target as NativeInput, rest.value);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
        />
        {after}
      </View>
      {refusal && <ErrorLine text={i18n.t(`kit.${refusal.why}`)} />}
    </>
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
