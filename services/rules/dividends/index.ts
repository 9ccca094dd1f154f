export * from './declaration';
export { formatPercentage } from './proportion';
export { gotLeftoverUnit, splitPool, type Claim } from './split';
export * from './derivation';
