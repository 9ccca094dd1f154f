export * from './allotment';
export * from './allotmentWording';
export * from './commands';
export * from './queries';
export * from './savedIssues';
export * from './wording';
