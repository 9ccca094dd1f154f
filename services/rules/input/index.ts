export * from './calendar';
export * from './numberFields';
export * from './reading';
export * from './search';
export * from './searchable';
export { comparable } from './text';
export * from './textFields';
