export * from './calendar';
export * from './numberFields';
export * from './reading';
export { comparable } from './text';
export * from './textFields';
