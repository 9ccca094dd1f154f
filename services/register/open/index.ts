export * from './open';
export * from './register';
