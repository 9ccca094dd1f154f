// The one door for the screens. Each folder imports only from those above it.
export * from './base';
export * from './holders';
export * from './capital';
export * from './ledger';
export * from './dividends';
export * from './batches';
export * from './corrections';
export * from './paste';
export * from './statement';
export * from './open';
export * from './recovery';
