import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { createDurableRepository } from '@/services/storage/durableRepository';
import { COLLECTIONS } from '@/services/storage/repository';

export const sha256 = async (text) => createHash('sha256').update(text).digest('hex');

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

/** AsyncStorage with the faults of both phones at once. Each step that touches the disk counts as a write. */
export class FakeStorage {
  disk = new Map();
  /** Failed writes: reads see them, and the next successful write stores them. */
  cached = new Map();
  unreadable = new Set();
  /** Keys that iOS's manifest does not list, though their files are there. */
  unlisted = new Set();
  /** Whether the library has this project's patch. Expo Go's copy does not. */
  looksForUnlisted = true;
  /** The characters that the store can hold. */
  capacity = Infinity;
  /** iOS writes a whole new file before it frees the old one. */
  replacesInPlace = true;
  reads = 0;
  writes = 0;
  bytesWritten = 0;
  /** The write that the process does not live to make. */
  killAt = Infinity;
  fails = (_write) => false;
  failsToRead = (_read, _key) => false;

  constructor(disk = []) {
    this.disk = new Map(disk);
  }

  /** What a new process would find. */
  restarted() {
    return Object.assign(new FakeStorage(this.disk), {
      unlisted: new Set(this.unlisted),
      capacity: this.capacity,
    });
  }

  /** iOS starts a new manifest when it cannot parse the old one. Short values go with it. */
  loseManifest() {
    for (const [key, value] of this.disk) if (value.length <= IOS_INLINE_LENGTH) this.disk.delete(key);
    this.unlisted = new Set(this.disk.keys());
  }

  get used() {
    return [...this.disk.values()].reduce((sum, value) => sum + value.length, 0);
  }

  get killed() {
    return this.writes >= this.killAt;
  }

  write(key, value) {
    if (!this.killed) this.writes++;
    if (this.killed) throw new Error('Killed');
    const growth = (value?.length ?? 0) - (this.replacesInPlace ? (this.disk.get(key)?.length ?? 0) : 0);
    // Android's cap undoes the write whole, so it does not linger.
    if (growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity)
      throw new Error('Database or disk is full');
    this.cached.set(key, value);
    if (this.fails(this.writes)) throw new Error('The disk is full');
    for (const [each, text] of this.cached) {
      if (text === null) this.disk.delete(each);
      else this.disk.set(each, text);
      this.unreadable.delete(each);
      this.unlisted.delete(each);
    }
    this.cached.clear();
  }

  async setItem(key, value) {
    const shrinks = value.length <= IOS_INLINE_LENGTH && this.disk.get(key)?.length > IOS_INLINE_LENGTH;
    if (shrinks) this.write(key, null);
    const bytes = Buffer.from(value);
    this.bytesWritten += bytes.length;
    this.write(key, bytes.toString().replace(/^\ufeff/, ''));
  }

  async getItem(key) {
    const value = this.cached.has(key) ? this.cached.get(key) : (this.disk.get(key) ?? null);
    if (this.unlisted.has(key) && !this.looksForUnlisted) return null;
    if (this.failsToRead(++this.reads, key) || this.killed || this.unreadable.has(key)) {
      this.unlisted.add(key);
      throw new Error('Failed to read storage file');
    }
    this.unlisted.delete(key);
    if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async getAllKeys() {
    return [...new Map([...this.disk, ...this.cached])]
      .filter(([key, value]) => value !== null && !this.unlisted.has(key))
      .map(([key]) => key);
  }

  async multiRemove(keys) {
    for (const key of keys) this.write(key, null);
  }
}

export const repositoryOn = (storage) => createDurableRepository(storage, sha256);

export async function saveAll(repository, collections) {
  for (const [collection, records] of Object.entries(collections)) await repository.save(collection, records);
  return repository;
}

/** The keys and values of a device that holds these collections. */
export async function diskWith(collections) {
  const storage = new FakeStorage();
  await saveAll(repositoryOn(storage), collections);
  return storage.disk;
}

/** The keys and values of a phone, as a release left them. */
export const storedFixture = (name) =>
  Object.entries(JSON.parse(gunzipSync(readFileSync(`services/storage/fixtures/${name}.json.gz`))));

/** The collections that format 1 did not have, empty. */
export const NO_LATER_RECORDS = Object.fromEntries(COLLECTIONS.slice(4).map((name) => [name, []]));

/** Every collection, as `load` gives it. */
export async function loadAll(repository) {
  const collections = {};
  for (const name of COLLECTIONS) collections[name] = await repository.load(name);
  return collections;
}

export const resolves = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/** Makes a change once for each write that it takes, with a fault set on that write. */
export async function atEveryWrite(start, change, setFault, check) {
  const clean = start.restarted();
  await change(repositoryOn(clean));
  if (clean.writes < 2) throw new Error('The change wrote nothing');
  for (let write = 1; write <= clean.writes + 1; write++) {
    const storage = start.restarted();
    const repository = repositoryOn(storage);
    setFault(storage, write);
    await check(await resolves(change(repository)), storage, repository);
  }
}

/** For `atEveryWrite`. */
export const WRITE_FAULTS = {
  'a kill': (storage, write) => (storage.killAt = write),
  'a refusal': (storage, first) => (storage.fails = (write) => write === first),
  'two refusals': (storage, first) => (storage.fails = (write) => write === first || write === first + 1),
  'refusals from then on': (storage, first) => (storage.fails = (write) => write >= first),
};

export const keysWithSpare = ({ disk }) => [...disk.keys()].filter((key) => disk.has(`${key}/spare`));

export const VALUE_DAMAGE = {
  missing: (storage, key) => storage.disk.delete(key),
  garbled: (storage, key) => storage.disk.set(key, `${key} ${storage.disk.get(key).slice(9)}`),
  unreadable: (storage, key) => storage.unreadable.add(key),
};

/** The same phone after a restart, with a value and its spare damaged. */
export function withPairDamaged(whole, key, damage = VALUE_DAMAGE.missing) {
  const storage = whole.restarted();
  for (const copy of [key, `${key}/spare`]) damage(storage, copy);
  return storage;
}
