export * from './notice';
export * from './recover';
export * from './survivors';
export * from './wording';
