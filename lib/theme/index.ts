export * from './layout';
export * from './material';
export * from './tokens';
export * from './useRoom';
