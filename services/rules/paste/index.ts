export * from './asGuessed';
export { listMarks } from './cells';
export { NO_NAME } from './holderRow';
export * from './list';
export * from './meanings';
export * from './paste';
export * from './sheet';
