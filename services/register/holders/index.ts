export * from './matching';
export * from './tenure';
