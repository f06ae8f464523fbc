import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { fromKeys } from '@/src/rules/collections';
import { METHODS, type Method } from '@/src/types/records';
import { dark, light, type Palette, type TextTone, type Tone } from './palettes';

export const METHOD_TONES: Record<Method, Tone> = {
  cash: 'green',
  card: 'blue',
  transfer: 'teal',
  credit: 'amber',
};

function themeOf(palette: Palette) {
  const { colors, tones } = palette;
  const isTone = (tone: TextTone): tone is Tone => tone in tones;
  return {
    ...palette,
    /** For the bar that splits sales by method. */
    methodFills: fromKeys(METHODS, (method) => tones[METHOD_TONES[method]].fill),
    inkOf: (tone: TextTone) => (isTone(tone) ? tones[tone].text : colors[tone]),
  };
}

export type Theme = ReturnType<typeof themeOf>;

export const themes = { light: themeOf(light), dark: themeOf(dark) };

export const ThemeContext = createContext(themes.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Gives a hook for something made of the theme's colours. It is made once for each scheme, when first needed. */
export function themed<Value>(make: (theme: Theme) => Value): () => Value {
  const made: Value[] = [];
  const valueFor = (theme: Theme) => (made[Number(theme.dark)] ??= make(theme));
  return function useThemed() {
    return valueFor(use(ThemeContext));
  };
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** `StyleSheet.create` for styles that have colours. */
export const themedStyles = <Made extends Styles>(make: (theme: Theme) => Made & Styles): (() => Made) =>
  themed((theme) => StyleSheet.create(make(theme)));
