import * as fc from 'fast-check';

import { largestFirst } from '.';

test('the largest come first, and equals keep their order', () => {
  const key = fc.oneof(fc.nat(3), fc.maxSafeInteger());
  const property = fc.property(fc.array(key, { maxLength: 100, size: 'max' }), (keys) => {
    const items = Object.freeze(keys.map((value, index) => ({ value, index })));
    expect(largestFirst(items, ({ value }) => value)).toEqual(items.toSorted((a, b) => b.value - a.value));
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
