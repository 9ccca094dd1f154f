export * from './authorized';
