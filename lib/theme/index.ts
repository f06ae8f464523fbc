export * from './material';
export * from './tokens';
