export { NEW_HOLDER, type Paste, type PastedParty, type PasteLine } from './draft';
export * from './plan';
export * from './wording';
export * from './mending';
export * from './listing';
