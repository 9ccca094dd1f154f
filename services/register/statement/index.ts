export * from './dividends';
export * from './statement';
export * from './wording';
export * from './years';
