import { LIMITS } from '@/services/rules/limits';

import { StorageError, type Collection, type SaveOptions } from './repository';

export const bytesOf = (json: string): number => new TextEncoder().encode(json).length;

export const bytesIn = (collections: Partial<Record<Collection, { bytes: number }>>): number =>
  Object.values(collections).reduce((sum, { bytes }) => sum + bytes, 0);

/** Refuses a change that grows the records past the limit. Says whether the change counts as a deletion. */
export function admitChange(bytesBefore: number, bytesAfter: number, options: SaveOptions = {}): boolean {
  const isDeletion = options.isDeletion === true || bytesAfter <= bytesBefore;
  if (!isDeletion && bytesAfter > LIMITS.totalBytes) throw new StorageError('too-large');
  return isDeletion;
}
