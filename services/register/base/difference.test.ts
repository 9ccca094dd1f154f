import * as fc from 'fast-check';

import { times } from '@/tests/samples';

import { differenceBetween } from './difference';

test('whatever is added, removed, replaced or moved, the difference has the removed and the replaced', () => {
  const all = times(8, (index) => ({ id: `r${index}` }));
  const version = fc.oneof(fc.subarray(all), fc.shuffledSubarray(all));
  const property = fc.property(version, version, fc.subarray(all), (before, kept, edited) => {
    const after = kept.map((record) => (edited.includes(record) ? { ...record } : record));
    const { removed, replaced } = differenceBetween(before, after);
    expect(removed).toEqual(before.filter((record) => !kept.includes(record)));
    expect(replaced.map((edit) => edit.before)).toEqual(
      kept.filter((record) => edited.includes(record) && before.includes(record)),
    );
  });
  fc.assert(property, { seed: 27, numRuns: 2000 });
});
