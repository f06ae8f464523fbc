import type { TextStyle } from 'react-native';

export const colors = {
  accent: '#3C3489',
  accentTint: '#EEEDFE',
  onAccent: '#FFFFFF',
  page: '#F2F2F2',
  panel: '#FFFFFF',
  inset: '#FAFAFA',
  text: '#1A1A1A',
  muted: '#555555',
  faint: '#666666',
  line: '#D4D4D4',
  tileLine: '#E0E0E0',
  rowLine: '#F0F0F0',
  inputLine: '#888888',
  scrim: 'rgba(26, 26, 26, 0.45)',
} as const;

/** Dark text on a pale tint of the same hue. */
export const tones = {
  accent: { text: colors.accent, tint: colors.accentTint },
  green: { text: '#27500A', tint: '#EAF3DE' },
  amber: { text: '#633806', tint: '#FAEEDA' },
  red: { text: '#791F1F', tint: '#FCEBEB' },
  blue: { text: '#0C447C', tint: '#E6F1FB' },
  teal: { text: '#085041', tint: '#E1F5EE' },
  stone: { text: '#444441', tint: '#F1EFE8' },
} as const;

/** The middle shades of green, blue and amber, for the bar that splits sales by method. */
export const methodFills = { cash: '#639922', card: '#378ADD', credit: '#BA7517' } as const;

export type Tone = keyof typeof tones;
export type TextTone = Tone | 'text' | 'muted' | 'faint' | 'onAccent';

const isTone = (tone: TextTone): tone is Tone => tone in tones;
export const inkOf = (tone: TextTone): string => (isTone(tone) ? tones[tone].text : colors[tone]);

export const space = { xs: 6, sm: 8, md: 12, lg: 16 } as const;
export const radius = { control: 10, tile: 12, panel: 15, pill: 20, card: 20, sheet: 24 } as const;
export const size = {
  touch: 48,
  pay: 56,
  row: 64,
  fabClearance: 88,
  sheet: 560,
  content: 720,
  wide: 768,
} as const;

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
