import { readAnyDate, readDate } from '..';

const TODAY = '2026-06-15';

test.each(['1800-01-01', '2024-02-29', TODAY])('%s is a date', (date) => {
  expect(readDate(date, TODAY)).toEqual({ ok: true, value: date });
});

test.each([
  ['2026-06-16', 'future'],
  ['1799-12-31', 'earliest year is 1800'],
  ['1900-02-29', 'full date'],
  ['2024-13-01', 'full date'],
  ['', 'full date'],
])('%j is refused: %s', (date, cause) => {
  expect(readDate(date, TODAY).message).toContain(cause);
});

test('a payment date may be in the future, but must be a date', () => {
  expect(['2099-01-31', '2099-02-31'].map((date) => readAnyDate(date).ok)).toEqual([true, false]);
});
