import type { TextStyle } from 'react-native';

export const space = { xs: 6, sm: 8, md: 12, lg: 16 } as const;
export const radius = { control: 10, tile: 12, panel: 15, pill: 20, card: 20, sheet: 24 } as const;
export const size = {
  touch: 48,
  pay: 56,
  row: 56,
  fabClearance: 88,
  sheet: 560,
  content: 720,
  wide: 768,
} as const;

export const MAX_TEXT_SCALE = 2;

export const family = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_600SemiBold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const digits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  caption: face(family.regular, 13, 18),
  label: face(family.medium, 14, 20),
  second: face(family.regular, 14, 20),
  body: face(family.regular, 16, 22),
  name: face(family.medium, 16, 22),
  money: { ...face(family.bold, 16, 22), ...digits },
  figure: { ...face(family.bold, 20, 26), ...digits },
  title: face(family.bold, 24, 30),
  amount: { ...face(family.bold, 28, 34), ...digits },
};
