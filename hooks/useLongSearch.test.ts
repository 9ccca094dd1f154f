import { act, renderHook } from '@testing-library/react-native';

import { searchTerms } from '@/services/rules';
import { times } from '@/tests/samples';

import { useLongSearch } from './useLongSearch';

test('the matches at the top of a long list show until the rest are found', async () => {
  jest.useFakeTimers();
  const references = times(2000, (index) => (index % 1000 === 5 ? `Probate ${index}` : 'Sale'));
  function slowTermsOf(reference) {
    jest.setSystemTime(Date.now() + 1);
    return searchTerms({ others: [reference] });
  }
  const { result, rerender } = await renderHook((typed) => useLongSearch(references, typed, slowTermsOf), {
    initialProps: '',
  });
  async function waitsFor(slices) {
    for (let slice = 0; slice < slices; slice++) await act(() => jest.runOnlyPendingTimersAsync());
  }

  await rerender('probate');
  await waitsFor(2);
  expect(result.current).toEqual({ found: ['Probate 5'], query: 'probate', pending: true });
  await waitsFor(20);
  expect(result.current).toEqual({ found: ['Probate 5', 'Probate 1005'], query: 'probate', pending: false });
});
