export * from './details';
export * from './formerNames';
export * from './registrationNumber';
