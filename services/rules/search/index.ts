export * from './currencies';
export * from './matcher';

export * from './periods';
export { wordsOf } from './folding';
