export * from './accounts';
export * from './commands';
export * from './lists';
export * from './payouts';
export * from './review';
export * from './settlements';
export * from './wording';
