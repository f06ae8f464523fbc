import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from './tokens';

/** The mean width of an amount's characters, against the font size. */
const CHARACTER_WIDTH = 0.58;
/** The width of a long word of body text. */
const WORD_WIDTH = 96;
const usual = StyleSheet.create({ words: { minWidth: WORD_WIDTH } });

/** Whether a text is one amount of money and nothing else. */
export const isAmount = (text: string): boolean => !text.includes(' ') && /\d[.,]\d\d/.test(text);

/** The phone's text size, as far as text follows it. */
export const TextScaleContext = createContext(1);

/** Least widths at the phone's text size. In a wrapping row, what has no room moves down and no word is cut. */
export function useRoom() {
  const fontScale = use(TextScaleContext);
  return {
    enlarged: fontScale > 1,
    forWords: fontScale === 1 ? usual.words : { minWidth: WORD_WIDTH * fontScale },
    forAmount: (text: string, variant: keyof typeof typography) =>
      text.length * CHARACTER_WIDTH * (typography[variant].fontSize ?? 0) * fontScale,
  };
}
