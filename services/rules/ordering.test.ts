import * as fc from 'fast-check';

import { largestFirst } from '.';

test('the largest come first, and equals keep their order', () => {
  const key = fc.oneof(fc.nat(3), fc.maxSafeInteger());
  const property = fc.property(fc.array(key, { maxLength: 100, size: 'max' }), (keys) => {
    expect(largestFirst(Object.freeze(keys))).toEqual([...keys.keys()].sort((a, b) => keys[b] - keys[a]));
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
