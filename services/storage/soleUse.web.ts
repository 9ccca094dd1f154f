import { StorageError } from './repository';

// Long enough for the page before a reload to let go.
const WAIT_MS = 2000;

let claim: Promise<void> | undefined;

/** Holds a lock for as long as this tab lives. A second tab would save over what the first has saved. */
export function claimSoleUse(): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('register', { signal: AbortSignal.timeout(WAIT_MS) }, holdForever).catch(() => {
      claim = undefined;
      reject(new StorageError('open-elsewhere'));
    });
  });
  return claim;
}
