export * from './allotment';
export * from './wording';
