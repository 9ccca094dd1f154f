export * from './candidates';
export * from './matching';
export * from './questions';
export * from './tenure';
