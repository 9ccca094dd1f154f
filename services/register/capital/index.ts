export * from './commands';
export * from './currencies';
export * from './fields';
export * from './overissue';
export * from './wording';
