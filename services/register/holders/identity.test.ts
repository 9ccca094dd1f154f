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
const told = ({ kind, candidates }) =>
  [...(kind === 'certain' ? [] : [kind]), ...candidates.map(({ id }) => id)].join(' ');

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
  ['Ada Okafor', 'RN-2', 'crossed ada sam'],
  ['Okafor, Dr. Ada', '', 'similar-name ada'],
  ['Muller and Sons Limited', '', 'similar-name firm'],
  ['Okafor, Ada', 'RN-7', 'similar-name ada'],
  ...['Ada Okafro', 'Ada Okafo', 'Adda Okafor', 'Eda Okafor', 'AdaOkafor', 'Ada Belo'].map((name) => [
    name,
    '',
    'similar-name ada',
  ]),
  ...['A. Okafor', 'Okafor, A.', 'Okafor A', 'Ada O.', 'Mrs Okafor', 'Ada N. Okafor', 'Ada Ngozi Okafor'].map(
    (name) => [name, '', 'similar-name ada'],
  ),
  ['S Lee', '', 'several sam sam2'],
  ['Ada Okafro', 'RN-7', 'new'],
  ...['Ben Okafor', 'B. Okafor', 'Ada Young', 'Ida Okafur'].map((name) => [name, '', 'new']),
  ['RN-70', '', 'unknown-number'],
  ['1001', '', 'unknown-number'],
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
    corrections: [],
    shareholders: shareholdersOf(times(30, (i) => ({ id: `k${i}`, name: 'Kim' }))),
  });
  expect(told(matcher.match('KIM', 'RN-30'))).toBe('k29');
  expect(matcher.match('Kim').kind).toBe('several');
});

test('every one-letter slip in a name is near it, and a name with other digits is not', () => {
  const holder = { id: 'x', name: 'Christopher Lindqvist 2', registrationNumber: '1' };
  const matcher = new HolderMatcher();
  matcher.add(holder, holder.name);
  const letters = 'ChristopherLindqvist';
  for (let at = 0; at < letters.length; at++) {
    const [before, rest] = [letters.slice(0, at), letters.slice(at)];
    const slips = [rest.slice(1), `z${rest}`, `z${rest.slice(1)}`, (rest[1] ?? '') + rest[0] + rest.slice(2)];
    for (const slip of slips) expect(told(matcher.match(`${before}${slip} 2`))).toBe('similar-name x');
  }
  expect(told(matcher.match('Christopher Lindqvist 3'))).toBe('new');
});
