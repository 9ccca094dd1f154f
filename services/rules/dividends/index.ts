export { formatPercentage } from './proportion';
export * from './split';
