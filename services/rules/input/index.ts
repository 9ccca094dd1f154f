export * from './calendar';
export * from './numberFields';
export * from './price';
export * from './reading';
export * from './search';
export { comparable } from './text';
export * from './textFields';
