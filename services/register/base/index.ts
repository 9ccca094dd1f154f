export * from './cached';
export * from './command';
export * from './difference';
export * from './fields';
export * from './state';
export * from './wording';
