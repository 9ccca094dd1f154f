export * from './dividends';
export * from './statement';
export * from './years';
