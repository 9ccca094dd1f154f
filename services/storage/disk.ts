export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** SHA-256 of the text's UTF-8, in hex. */
export type Sha256 = (text: string) => Promise<string>;

/** The store, and what this process knows about it. */
export type Disk = {
  readonly store: KeyValueStore;
  readonly sha256: Sha256;
  /** Writes that are still to be made, by key: repairs, and the copies that follow a commit. */
  readonly queued: Map<string, string>;
};

/** A read that gave an error. The value may well be intact. */
export const READ_ERROR = Symbol('read error');
/** `null` is a key with no value. */
export type Copy = string | null | typeof READ_ERROR;

export const DIGEST_LENGTH = 24;
// iOS keeps values of up to 1,024 characters in one manifest, and loses them with it. A longer one has a file.
export const LEAST_LENGTH = 1025;

export const digestOf = async (text: string, sha256: Sha256): Promise<string> =>
  (await sha256(text)).slice(0, DIGEST_LENGTH);

/** A read error is often temporary, so the read is tried once more. */
async function readWithRetry(
  { store, queued }: Disk,
  key: string,
): Promise<{ copy: Copy; hadError: boolean }> {
  try {
    return { copy: queued.get(key) ?? (await store.getItem(key)), hadError: false };
  } catch {
    return { copy: await store.getItem(key).catch((): Copy => READ_ERROR), hadError: true };
  }
}

export const readCopy = async (disk: Disk, key: string): Promise<Copy> =>
  (await readWithRetry(disk, key)).copy;

/** Both copies of a value. */
export async function readCopies(disk: Disk, keys: readonly string[]): Promise<Copy[]> {
  const reads = await Promise.all(keys.map((key) => readWithRetry(disk, key)));
  const exists = reads.some(({ copy }) => copy !== null);
  // Without this project's patch, iOS forgets a key that it failed to read, and then says that it has no value.
  return reads.map(({ copy, hadError }) => (exists && hadError ? (copy ?? READ_ERROR) : copy));
}

export function queueRepairs(disk: Disk, keys: readonly string[], copies: Copy[], text: string): void {
  copies.forEach((copy, i) => copy !== text && disk.queued.set(keys[i], text));
}

/** Makes the writes that are queued for these keys, in their order. It stops at a failure. */
export async function writeQueued({ store, queued }: Disk, keys: readonly string[]): Promise<void> {
  for (const key of keys) {
    const text = queued.get(key);
    if (text !== undefined) await store.setItem(key, text);
    queued.delete(key);
  }
}
