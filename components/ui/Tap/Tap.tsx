import { createContext, use, useEffect, useEffectEvent, useId, useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { afterKeys, isAmidKeys } from '@/lib/keyStream';
import { layout } from '@/lib/theme';
import { admit, spend } from './guard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /**
   * What a press does; when it changes, this is another control. Left out, it is the label. Give it where the label
   * changes with each press and every press must count, as on a tile that says how many are in the cart.
   */
  meaning?: string;
  /** False for a backdrop, which shows no press. */
  dims?: boolean;
  style?: StyleProp<ViewStyle>;
}

const onWeb = Platform.OS === 'web';

/** As on a phone, a press leaves the focus in the field that has it. A scanner's Enter would otherwise press again. */
const keepsFocus = onWeb && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/** ARIA has no selected state for a button, and the phones have no pressed state. */
export const chosenProps = (chosen?: boolean) =>
  onWeb ? { 'aria-pressed': chosen } : { 'aria-selected': chosen };

/** The key of the item that a recycled row is showing. */
export const RowKeyContext = createContext('');

/**
 * Everything that is pressed. It dims while pressed or disabled, and ignores the second touch of a double tap that
 * began on another control. A press in the middle of a scan waits for its end, or it would save the code's first digits.
 */
export function Tap({ style, onPress, meaning, dims = true, ...rest }: Props) {
  const id = useId();
  const row = use(RowKeyContext);
  const { disabled, 'aria-label': label } = rest;
  const [waitingRow, setWaitingRow] = useState<string | null>(null);
  const control = [id, row, meaning ?? label].join();
  useEffect(() => void (disabled && spend(control)), [disabled, control]);
  return (
    <>
      <Pressable
        role="button"
        {...keepsFocus}
        {...rest}
        onPress={(event) => admit(control, event) && (isAmidKeys(event) ? setWaitingRow(row) : onPress())}
        // Without this, VoiceOver presses with a made-up touch.
        onAccessibilityTap={disabled ? undefined : () => onPress()}
        style={({ pressed }) => [style, dims && (pressed || disabled) && layout.pressed]}
      />
      {waitingRow !== null && (
        <AfterKeys
          onEnd={() => {
            setWaitingRow(null);
            if (!disabled && waitingRow === row) onPress();
          }}
        />
      )}
    </>
  );
}

function AfterKeys({ onEnd }: { onEnd: () => void }) {
  const ended = useEffectEvent(onEnd);
  useEffect(() => afterKeys(() => ended()), []);
  return null;
}
