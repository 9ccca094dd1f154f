export * from './commands';
export * from './currencies';
export * from './wording';
