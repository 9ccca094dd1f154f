import { act, renderHook } from '@testing-library/react-native';

import { searchTerms } from '@/services/rules';
import { times } from '@/tests/samples';

import { useSearch } from './useSearch';

function slowTermsOf(number) {
  jest.setSystemTime(Date.now() + 1);
  return searchTerms({ codes: [number] });
}

test('a long search keeps the last result until the next is ready', async () => {
  jest.useFakeTimers();
  const numbers = times(500, (index) => `RN-${500 - index}`);
  const { result, rerender } = await renderHook((query) => useSearch(numbers, query, slowTermsOf), {
    initialProps: '',
  });
  await rerender('RN-4');
  expect(result.current).toEqual({ found: numbers, query: '', pending: true });
  for (let slice = 0; slice < 6; slice++) await act(() => jest.runOnlyPendingTimersAsync());
  expect(result.current).toMatchObject({ query: 'RN-4', pending: false });
  expect(result.current.found.slice(0, 2)).toEqual(['RN-4', 'RN-499']);
});

test('a search never shows items that have since been replaced', async () => {
  jest.useFakeTimers();
  const holdingsOf = (shares) => times(500, (index) => ({ number: `RN-${index}`, shares }));
  const termsOf = ({ number }) => slowTermsOf(number);
  const { result, rerender } = await renderHook((items) => useSearch(items, 'RN-499', termsOf), {
    initialProps: holdingsOf(600),
  });
  const finishes = async () => {
    for (let slice = 0; slice < 8; slice++) await act(() => jest.runOnlyPendingTimersAsync());
  };

  await finishes();
  expect(result.current.found).toEqual([{ number: 'RN-499', shares: 600 }]);
  await rerender(holdingsOf(1600));
  expect(result.current).toMatchObject({ found: [], pending: true });
  await finishes();
  expect(result.current).toMatchObject({ found: [{ number: 'RN-499', shares: 1600 }], pending: false });
});
