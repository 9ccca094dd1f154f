export { PARTIES, type Party } from './entry';
export * from './holderHistory';
export * from './placement';
export * from './postings';
export * from './replay';
