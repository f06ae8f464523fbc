import { useWindowDimensions } from 'react-native';
import { typography } from './tokens';

/** The mean width of an amount's characters, against the font size. */
const CHARACTER_WIDTH = 0.58;
/** The width of a long word of body text. */
const WORD_WIDTH = 96;

/** Least widths at the phone's text size. In a wrapping row, what has no room moves down and no word is cut. */
export function useRoom() {
  const { fontScale } = useWindowDimensions();
  return {
    enlarged: fontScale > 1,
    forWords: { minWidth: WORD_WIDTH * fontScale },
    forAmount: (text: string, variant: keyof typeof typography) =>
      text.length * CHARACTER_WIDTH * (typography[variant].fontSize ?? 0) * fontScale,
  };
}
