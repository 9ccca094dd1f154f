export * from './account';
export * from './declaration';
export * from './derivation';
export type * from './faults';
export { formatPercentage } from './proportion';
export { splitPool, type Claim } from './split';
export * from './sum';
