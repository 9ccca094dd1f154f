export * from './commands';
export * from './fields';
export * from './openingBalances';
export * from './queries';
export * from './search';
export * from './waiting';
export * from './wording';

export * from './query';
export * from './tenure';
