export * from './failure';
export * from './gaps';
export * from './recovered';
export * from './salvage';
export * from './wording';
