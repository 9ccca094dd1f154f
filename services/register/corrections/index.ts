export type { FieldChange, Notation } from './fields';
export * from './queries';
export * from './questions';
export * from './words';
