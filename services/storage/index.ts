export { createDeviceRepository } from './deviceRepository';
export * from './memoryRepository';
export * from './repository';
export * from './pasteDraft';
