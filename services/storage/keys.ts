import type { Collection } from './repository';

export const ROOT = 'register/';
export const RESERVE_KEY = `${ROOT}reserve`;
/** Format 1 wrote this once each of its collections had a document. */
export const STARTED_KEY = `${ROOT}started`;

/** A value's own key, then its spare's. */
type Pair = readonly [own: string, spare: string];
const pair = (key: string): Pair => [key, `${key}/spare`];

export const COMMIT_KEYS = pair(`${ROOT}commit`);
export const documentKeys = (collection: Collection): Pair => pair(ROOT + collection);
export const partKeys = (collection: Collection, name: string): Pair =>
  pair(`${ROOT}${collection}/part/${name}`);

export const isPartKey = (key: string): boolean => key.split('/')[2] === 'part';

/** The names of a collection's parts among these keys. */
export function partNamesIn(keys: readonly string[], collection: Collection): Set<string> {
  const [root] = partKeys(collection, '');
  return new Set(keys.filter((key) => key.startsWith(root)).map((key) => key.split('/')[3]));
}

/** Where a copy of a damaged value is kept. */
export const setAsideKey = (digest: string, key: string): string => `${ROOT}set-aside/${digest}/${key}`;
/** Marks a value that could not be copied, and so must stay where it is. */
export const keptInPlaceKey = (key: string): string => setAsideKey('in-place', key);

export const isSetAsideKey = (key: string): boolean => key.startsWith(`${ROOT}set-aside/`);
