export * from './flows';
export * from './period';
