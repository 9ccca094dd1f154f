export * from './cached';
export * from './command';
export * from './difference';
export * from './environment';
export * from './fields';
export * from './refusal';
export * from './state';
export * from './wording';
