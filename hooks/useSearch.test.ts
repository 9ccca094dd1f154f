import { act, renderHook } from '@testing-library/react-native';

import { searchTerms } from '@/services/rules';
import { times } from '@/tests/samples';

import { useSearch } from './useSearch';

test('a long search keeps the last result until the next is ready', async () => {
  jest.useFakeTimers();
  const numbers = times(500, (index) => `RN-${500 - index}`);
  const slowTermsOf = (number) => {
    jest.setSystemTime(Date.now() + 1);
    return searchTerms({ codes: [number] });
  };
  const { result, rerender } = await renderHook((query) => useSearch(numbers, query, slowTermsOf), {
    initialProps: '',
  });
  await rerender('RN-4');
  expect(result.current).toEqual({ found: numbers, query: '', pending: true });
  for (let slice = 0; slice < 6; slice++) await act(() => jest.runOnlyPendingTimersAsync());
  expect(result.current).toMatchObject({ query: 'RN-4', pending: false });
  expect(result.current.found.slice(0, 2)).toEqual(['RN-4', 'RN-499']);
});
