export * from './fields';
export * from './formerNames';
export * from './registrationNumber';
export * from './nearNames';
