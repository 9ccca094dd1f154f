export * from './calendar';
export * from './numberFields';
export * from './reading';
export { comparable, searchable, searchFor } from './text';
export * from './textFields';
