export * from './account';
export * from './declaration';
export type * from './faults';
export { formatPercentage, quotas } from './proportion';
export { splitPool } from './split';
