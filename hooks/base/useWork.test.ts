import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useWork } from './useWork';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => false) }));

/** Each step takes a whole slice. */
function* counting() {
  for (let step = 0; step < 40; step++) {
    jest.setSystemTime(Date.now() + 10);
    yield;
  }
  return 'done';
}

test('long work waits while its screen is out of sight, and finishes once it is back', async () => {
  jest.useFakeTimers();
  const { result, rerender } = await renderHook(() => useWork(counting));
  const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));

  await wait();
  expect(result.current.result).toBeUndefined();
  useIsFocused.mockReturnValue(true);
  await rerender();
  await wait();
  expect(result.current.result).toBe('done');
});
