export * from './currencies';
export * from './matcher';
