import * as fc from 'fast-check';

import { COLLECTIONS } from '@/services/storage/repository';
import {
  diskWith,
  FakeStorage,
  keysWithSpare,
  repositoryOn,
  VALUE_DAMAGE,
  withPairDamaged,
} from '@/tests/fakeStorage';
import { sampleEnvironment } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { commandFor, steps } from '@/tests/randomCommands';
import { afterLossAndSave, allEntriesOf, idsOf, open, placeholdersIn, recover } from '@/tests/recovering';
import { company, issue, times } from '@/tests/samples';

import { recordsOf } from '..';

const textsOf = (records) => records.map((record) => JSON.stringify(record));

/** A phone on which a company of this many members has run these steps. */
async function livedIn(members, run) {
  const holders = times(members, (index) => `Member ${index}`);
  const entries = holders.map((name) => issue('2024-01-01', name, 6));
  const storage = new FakeStorage(await diskWith(company({ holders, entries })));
  const environment = sampleEnvironment();
  const { register } = await open(storage, environment);
  for (const step of run) await register.run(commandFor(register.current(), step));
  return { whole: storage, original: register.current(), environment };
}

/** Nothing is altered or made up, nothing outside the lost value is gone, and each loss is told. */
function expectSurvivors({ state, losses }, original, key, lostValue) {
  const placeholders = placeholdersIn(state);
  const found = { ...state, transactions: allEntriesOf(state), waiting: [] };
  for (const name of COLLECTIONS) {
    const all = new Set(textsOf(recordsOf(original, name)));
    const kept = new Set(textsOf(recordsOf(found, name).filter((each) => !placeholders.includes(each))));
    const gone = [...all].filter((text) => !kept.has(text));
    expect([...kept].filter((text) => !all.has(text))).toEqual([]);
    const isInLostValue = (text) => key.includes(name) && lostValue.includes(text);
    // A payment cannot be read without its dividend.
    const isOfLostDividend = (text) =>
      name === 'settlements' && !idsOf(state.distributions).includes(JSON.parse(text).distributionId);
    expect(gone.filter((text) => !isInLostValue(text) && !isOfLostDividend(text))).toEqual([]);
    const told = losses.filter(({ collection }) => collection === name);
    expect(told.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(gone.length);
  }
  for (const { id, mergedIds } of placeholders)
    expect(mergedIds).toEqual(original.shareholders.find((holder) => holder.id === id).mergedIds);
}

test('after any history, losing any value and its spare leaves the rest to read and to continue with', async () => {
  const seen = { parts: 0, mergedPlaceholders: 0, waiting: 0 };
  const sizes = fc.oneof(fc.integer({ min: 3, max: 8 }), fc.integer({ min: 330, max: 450 }));
  const damages = fc.constantFrom(...Object.keys(VALUE_DAMAGE));
  const property = fc.asyncProperty(sizes, steps, damages, async (members, run, how) => {
    const { whole, original, environment } = await livedIn(members, run);
    for (const key of keysWithSpare(whole)) {
      const storage = withPairDamaged(whole, key, VALUE_DAMAGE[how]);
      const before = new Map(storage.disk);
      const opening = await open(storage, environment);
      if (opening.ok) {
        for (const name of COLLECTIONS)
          expect(recordsOf(opening.register.current(), name)).toEqual(recordsOf(original, name));
        continue;
      }

      const recovery = await recover(repositoryOn(storage), environment);
      expectSurvivors(recovery, original, key, whole.disk.get(key));
      const { transactions } = recovery.state;
      expect(transactions).toEqual(original.transactions.slice(0, transactions.length));
      expect([storage.writes, storage.disk]).toEqual([0, before]);

      const { state, newHolderId } = await afterLossAndSave(storage, original.capital, environment);
      const found = recovery.state;
      expect(idsOf(allEntriesOf(state))).toEqual(idsOf(allEntriesOf(found)));
      expect(idsOf(state.shareholders)).toEqual(idsOf([...found.shareholders, { id: newHolderId }]));
      expect(textsOf(state.distributions)).toEqual(textsOf(found.distributions));
      expect(state.corrections.slice(0, found.corrections.length)).toEqual(found.corrections);
      const { balance } = slowReplay(state.transactions, 100_000);
      expect([...state.position.balances].filter(([id, held]) => held !== balance(id))).toEqual([]);

      seen.parts += key.includes('/part/');
      seen.mergedPlaceholders += placeholdersIn(found).some(({ mergedIds }) => mergedIds);
      seen.waiting += state.waiting.length;
    }
  });
  await fc.assert(property, { seed: 12, numRuns: 10, endOnFailure: true });
  expect(Object.keys(seen).filter((each) => seen[each] === 0)).toEqual([]);
});
