import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { createDurableRepository } from './durableRepository';
import type { Repository } from './repository';
import { claimSoleUse } from './soleUse';

export function createDeviceRepository(): Repository {
  const durable = createDurableRepository(AsyncStorage, (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  );
  return {
    load: (collection, options) => claimSoleUse().then(() => durable.load(collection, options)),
    save: (collection, records) => claimSoleUse().then(() => durable.save(collection, records)),
    saveTogether: (changes, options) => claimSoleUse().then(() => durable.saveTogether(changes, options)),
    spaceUsed: () => claimSoleUse().then(() => durable.spaceUsed()),
    mend: () => claimSoleUse().then(() => durable.mend()),
    salvage: () => claimSoleUse().then(() => durable.salvage()),
    hasSetAside: () => claimSoleUse().then(() => durable.hasSetAside()),
    eraseSetAside: () => claimSoleUse().then(() => durable.eraseSetAside()),
    clear: () => claimSoleUse().then(() => durable.clear()),
  };
}
