// Records are never changed in place: storage and the query caches take the same object to mean the same content.
export type * from './batches';
export type * from './capital';
export type * from './dividends';
export type * from './holders';
export type * from './ledger';
export type * from './log';
export type * from './losses';
