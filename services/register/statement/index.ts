export * from './dividends';
export * from './periods';
export * from './statement';
export * from './wording';
