export type { Notation } from './fields';
export * from './queries';
export * from './questions';
export * from './search';
export { describeCorrection } from './words';
