export * from './listing';
export * from './mending';
export { answerForHolder, answerForName, caseOfParty, describeChosenHolder } from './parties';
export * from './plan';
export * from './save';
export * from './wording';
