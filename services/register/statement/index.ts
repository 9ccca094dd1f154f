export * from './commands';
export * from './statement';
