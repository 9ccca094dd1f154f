export * from './declaration';
export { formatPercentage } from './proportion';
export { roundedDown, splitPool, type Claim, type Rate } from './split';
export * from './derivation';

export type * from './faults';
