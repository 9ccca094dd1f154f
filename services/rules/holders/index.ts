export * from './details';
export * from './registrationNumber';
