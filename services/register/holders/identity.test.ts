import { openSample } from '@/tests/openSample';
import { company, shareholdersOf, times } from '@/tests/samples';

import { saveShareholder } from './commands';
import { HolderMatcher, holderMatcherOf } from './identity';

const shareholders = shareholdersOf([
  { id: 'ada', name: 'Ada Okafor', formerNames: ['Ada Bello'], formerNumbers: ['OLD-9'] },
  { id: 'sam', name: 'Sam Lee' },
  { id: 'sam2', name: 'Sam Lee' },
  { id: 'firm', name: 'Müller & Sons Ltd' },
]);
const told = ({ kind, holder, doubt, candidates = [] }) =>
  [holder?.id ?? doubt ?? kind, ...candidates.map(({ id }) => id)].join(' ');

test.each([
  ['ada  OKAFOR', 'rn-1', 'ada'],
  ['Ada Bello', 'RN-1', 'ada'],
  ['Ada Okafor', 'old-9', 'ada'],
  ['Ada Bello', '', 'ada'],
  ['', 'OLD-9', 'ada'],
  ['RN-1', '', 'ada'],
  ['Sam Lee', 'RN-3', 'sam2'],
  ['Cy Young', 'RN-7', 'new'],
  ['Studio 54', '', 'new'],
  ['', 'RN-7', 'new'],
  ['Sam Lee', '', 'several sam sam2'],
  ['Sam Lee', 'RN-7', 'several sam sam2'],
  ['Mrs A Okafor', 'RN-1', 'other-name ada'],
  ['Ada Okafor', 'RN-7', 'other-number ada'],
  ['Ada Okafor', 'RN-2', 'crossed sam ada'],
  ['Okafor, Dr. Ada', '', 'similar-name ada'],
  ['Muller and Sons Limited', '', 'similar-name firm'],
  ['RN-70', '', 'unknown-number'],
])('the name %j with the number %j is %s', (name, number, expected) => {
  expect(told(holderMatcherOf({ shareholders, corrections: [] }).match(name, number))).toBe(expected);
});

test('a name that only the log has still finds its holder', async () => {
  const { register } = await openSample(company());
  await register.run(saveShareholder({ name: 'Ada', registrationNumber: 'X-1' }, 'A'));
  expect(told(holderMatcherOf(register.current()).match('A', 'RN-1'))).toBe('A');
});

test('each of many namesakes is found by their number', () => {
  const matcher = holderMatcherOf({
    shareholders: shareholdersOf(times(30, (i) => ({ id: `k${i}`, name: 'Kim' }))),
  });
  expect(told(matcher.match('KIM', 'RN-30'))).toBe('k29');
  expect(matcher.match('Kim').doubt).toBe('several');
});

test('a matcher over another knows both, and leaves the other as it was', () => {
  const base = holderMatcherOf({ shareholders, corrections: [] });
  const matcher = new HolderMatcher(base);
  matcher.add({ id: 'ada2', name: 'Ada Okafor', registrationNumber: 'RN-9' }, 'Ada Okafor', 'RN-9');
  expect([matcher, base].map((each) => told(each.match('Ada Okafor')))).toEqual(['several ada ada2', 'ada']);
});
