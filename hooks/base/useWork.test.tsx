import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useWork } from './useWork';

/** Each step takes a whole slice. */
function* counting() {
  for (let step = 0; step < 40; step++) {
    jest.setSystemTime(Date.now() + 10);
    yield step / 40;
  }
  return 'done';
}

test('long work waits while its screen is out of sight, and finishes once it is back', async () => {
  jest.useFakeTimers();
  const listeners = new Set();
  const navigation = {
    isFocused: jest.fn(() => false),
    addListener: (_event, listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
  const { result } = await renderHook(() => useWork(counting), { wrapper });
  const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));

  await wait();
  expect(result.current).toEqual({ progress: 0 });
  navigation.isFocused.mockReturnValue(true);
  listeners.forEach((listener) => listener());
  for (let report = 0; report < 3; report++) await wait();
  expect([result.current, listeners.size]).toEqual([{ result: 'done', progress: 1 }, 0]);
});
