export * from './salvage';
export * from './wording';
export * from './survivors';
