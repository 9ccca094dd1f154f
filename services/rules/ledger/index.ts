export { splicedLedger } from './columns';
export * from './entry';
export * from './holderHistory';
export * from './order';
export * from './placement';
export * from './replay';
