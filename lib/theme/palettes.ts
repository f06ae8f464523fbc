/** Read through `useTheme` or `themedStyles`. Only printed documents, which are always light, import a palette. */
export const light = {
  dark: false,
  colors: {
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
  },
  /** `text` is readable on its `tint` and on every ground. `fill` is for bars, dots and stripes, which carry no text. */
  tones: {
    accent: { text: '#3C3489', tint: '#EEEDFE', fill: '#7F77DD' },
    green: { text: '#27500A', tint: '#EAF3DE', fill: '#639922' },
    amber: { text: '#633806', tint: '#FAEEDA', fill: '#BA7517' },
    red: { text: '#791F1F', tint: '#FCEBEB', fill: '#E24B4A' },
    blue: { text: '#0C447C', tint: '#E6F1FB', fill: '#378ADD' },
    teal: { text: '#085041', tint: '#E1F5EE', fill: '#0F6E56' },
    stone: { text: '#444441', tint: '#F1EFE8', fill: '#888780' },
  },
};

export type Palette = typeof light;

export const dark: Palette = {
  dark: true,
  colors: {
    accent: '#B9B3F2',
    accentTint: '#2C2855',
    onAccent: '#1C1846',
    page: '#111113',
    panel: '#1E1E21',
    inset: '#26262A',
    text: '#F0F0F2',
    muted: '#BDBDC2',
    faint: '#A6A6AC',
    line: '#46464C',
    tileLine: '#38383D',
    rowLine: '#2D2D31',
    inputLine: '#85858C',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    accent: { text: '#B9B3F2', tint: '#2C2855', fill: '#8F87E6' },
    green: { text: '#C0DD97', tint: '#21330F', fill: '#7FB139' },
    amber: { text: '#FAC775', tint: '#3D2909', fill: '#E09A2B' },
    red: { text: '#F7B4B4', tint: '#461A1A', fill: '#EA6A69' },
    blue: { text: '#B5D4F4', tint: '#112E4D', fill: '#549DE6' },
    teal: { text: '#9FE1CB', tint: '#0D352C', fill: '#5DCAA5' },
    stone: { text: '#D3D1C7', tint: '#32322F', fill: '#9C9B93' },
  },
};

export type Tone = keyof Palette['tones'];
export type TextTone = Tone | 'text' | 'muted' | 'faint' | 'onAccent';
