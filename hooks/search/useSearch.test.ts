import { act, renderHook } from '@testing-library/react-native';

import { searchTerms } from '@/services/rules';
import { times } from '@/tests/samples';

import { useSearch } from './useSearch';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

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
  await act(() => jest.advanceTimersByTimeAsync(1000));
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
    await act(() => jest.advanceTimersByTimeAsync(1000));
  };

  await finishes();
  expect(result.current.found).toEqual([{ number: 'RN-499', shares: 600 }]);
  await rerender(holdingsOf(1600));
  expect(result.current).toMatchObject({ found: [], pending: true });
  await finishes();
  expect(result.current).toMatchObject({ found: [{ number: 'RN-499', shares: 1600 }], pending: false });
});
