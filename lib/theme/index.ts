export * from './layout';
export * from './material';
export type { TextTone, Tone } from './palettes';
export * from './theme';
export * from './tokens';
export * from './useRoom';
