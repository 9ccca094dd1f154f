export * from './authorized';

export * from './history';
export * from './periods';
