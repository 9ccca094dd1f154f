export * from './authorized';

export * from './history';
