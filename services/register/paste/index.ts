export * from './causes';
export * from './changes';
export * from './plan';
export * from './planPaste';
export * from './questions';
export * from './save';
export * from './wording';
