import { act, renderHook } from '@testing-library/react-native';

import { momentOn, wallClock } from './phoneZone';
import { useToday } from './useToday';

// As on Hermes, Date stays in the zone that the app started in.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-01-14T15:05:00Z') });
  for (const part of ['FullYear', 'Month', 'Date', 'Hours', 'Minutes']) {
    jest.spyOn(Date.prototype, `get${part}`).mockImplementation(Date.prototype[`getUTC${part}`]);
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  globalThis.setTimeZone('UTC');
});

test('today and the time of an instant follow the phone into another zone', async () => {
  const { result } = await renderHook(useToday);
  expect(result.current).toBe('2026-01-14');
  globalThis.setTimeZone('Asia/Tokyo');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect([new Date().getDate(), result.current]).toEqual([14, '2026-01-15']);
  expect(wallClock()(Date.parse('2026-01-14T15:05:00Z'))).toBe('2026-01-15T00:05:00');
});

test.each([
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
  'America/New_York',
  'Asia/Kathmandu',
])('the date picker’s moments fall on their own day in %s', (zone) => {
  globalThis.setTimeZone(zone);
  for (const date of ['1800-01-01', '1965-03-01', '2026-03-08', '2026-04-04', '2026-09-26', '2026-11-01']) {
    expect(['start', 'noon', 'end'].map((time) => wallClock()(momentOn(date, time).getTime()))).toEqual(
      ['00:00:00', '12:00:00', '23:59:59'].map((time) => `${date}T${time}`),
    );
  }
});
