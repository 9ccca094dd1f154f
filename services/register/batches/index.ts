export * from './allotment';
export * from './allotmentWording';
export * from './batch';
export * from './savedIssues';
export * from './wording';
