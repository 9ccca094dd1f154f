// What only a phone has, checked through its nearest stand-in: props, and calls to focus.
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';

import * as rules from '@/services/rules/dividends/proportion';
import * as replay from '@/services/rules/ledger/replay';
import { createMemoryRepository } from '@/services/storage';

import { saveAll } from '@/tests/fakeStorage';
import { user } from '@/tests/phoneUser';
import { company, distributionOf, issue, times } from '@/tests/samples';
import * as steps from '@/tests/steps';

const propsOf = (label) => screen.getByLabelText(label).props;
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];

describe('the keyboard', () => {
  test('suits each field, and corrects neither numbers nor emails', async () => {
    await user.starts(company());
    await steps.opensHolderForm(user);
    expect(propsOf('Name')).toMatchObject({ autoCapitalize: 'words', autoFocus: true });
    expect(propsOf('Registration number')).toMatchObject({ autoCorrect: false });
    expect(propsOf('Email')).toMatchObject({
      keyboardType: 'email-address',
      autoCapitalize: 'none',
      autoCorrect: false,
    });
    expect(screen.getByTestId('form').props).toMatchObject({
      bottomOffset: 170,
      keyboardShouldPersistTaps: 'handled',
    });
    await user.taps('Back');
    await steps.beginsEntry(user, 'Issue');
    expect([propsOf('Quantity').keyboardType, propsOf('Price per share').keyboardType]).toEqual([
      'number-pad',
      'decimal-pad',
    ]);
  });

  test('has the comma on a phone that writes decimals with one', async () => {
    await user.starts(company(), { locale: 'de-DE' });
    await steps.beginsEntry(user, 'Issue');
    // The iOS pad shows the phone's own mark. Some Android pads have only a dot.
    expect(propsOf('Price per share').keyboardType).toBe(Platform.OS === 'ios' ? 'decimal-pad' : 'default');
  });

  test('leaves room to scroll to the end of a list under a search box', async () => {
    await user.starts(company());
    await user.opensTab('Shareholders');
    // Of the scroll views, only the one that insets itself by the keyboard's height takes this prop.
    expect(screen.getByTestId('list').props.bottomOffset).toBeDefined();
  });

  test('moves on with Next, and stays up for Save and add another', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await user.starts(company());
    await steps.opensHolderForm(user);
    await steps.fillsHolder(user, 'C', 'RN-3');
    for (const [label, next] of Object.entries({
      Name: 'Registration number',
      'Registration number': 'Email',
      Email: 'Address',
    })) {
      expect(propsOf(label)).toMatchObject({ returnKeyType: 'next', submitBehavior: 'submit' });
      await fireEvent(screen.getByLabelText(label), 'submitEditing');
      await user.settle();
      expect(lastFocused()).toBe(next);
    }
    await user.taps('Save and add another');
    expect(lastFocused()).toBe('Name');
    expect(dismiss).not.toHaveBeenCalled();
  });
});

test('the date picker reaches from 1800 to the end of today', async () => {
  await user.starts(company(), { timeZone: 'Asia/Tokyo', now: '2026-01-15T00:01:00+09:00' });
  await steps.beginsEntry(user, 'Issue');
  const { minimumDate, maximumDate } = await user.openDatePicker('Date');
  expect([minimumDate.getFullYear(), maximumDate.toISOString()]).toEqual([1800, '2026-01-15T14:59:59.000Z']);
});

if (Platform.OS === 'ios') {
  test('the date picker sizes itself, inside a wrapper of a thumb’s height', async () => {
    await user.starts(company());
    await steps.beginsEntry(user, 'Issue');
    const { props, parent } = screen.getByLabelText('Date');
    expect([props.style, parent.props.style.minHeight]).toEqual([undefined, 44]);
  });
}

if (Platform.OS === 'android') {
  test('the system’s back button asks before dropping input', async () => {
    await user.starts(company());
    await steps.opensHolderForm(user);
    await user.types('Name', 'C');
    await user.pressesBack();
    await user.sees('Discard changes?');
  });
}

test('the in-memory repository’s failed write shows the toast and keeps the input', async () => {
  const repository = await saveAll(createMemoryRepository(), company());
  await user.starts({}, { repository });
  repository.failNextWrite = true;
  await steps.addsHolder(user, 'C', 'RN-3');
  await user.sees('Could not save — try again');
  await user.seesValue('Registration number', 'RN-3');
});

test('a render error shows a screen with Retry', async () => {
  console.error.mockImplementation(() => {});
  const broken = jest.spyOn(rules, 'formatPercentage').mockImplementation(() => {
    throw new Error('A fault in drawing');
  });
  await user.starts(company({ entries: [issue('2024-01-01', 'A', 5)] }));
  await user.sees('Something went wrong');
  broken.mockRestore();
  console.error.mockClear();
  await user.taps('Retry');
  await user.seesTitles(['A']);
});

test('a keystroke never replays the ledger', async () => {
  await user.starts(company({ entries: [issue('2024-01-01', 'A', 5), issue('2025-01-01', 'B', 5)] }));
  const replays = jest.spyOn(replay, 'replay');
  await steps.previews(user, '1', '2024-06-01');
  replays.mockClear();
  for (const text of ['10', '100']) await user.types('Pool amount', text);
  expect(replays).not.toHaveBeenCalled();
  await user.taps('Back');
  await user.taps('Discard');
  await steps.beginsEntry(user, 'Buyback', { date: '2024-06-01', from: 'A' });
  replays.mockClear();
  for (const text of ['1', '12']) await user.types('Quantity', text);
  expect(replays).not.toHaveBeenCalled();
});

test('long lists draw only a screenful of rows', async () => {
  const holders = times(3000, (index) => `H${index}`);
  const distributions = [
    distributionOf(
      'd',
      '2024-05-01',
      times(10_000, (index) => [`H${index}`, 1, 1]),
    ),
  ];
  await user.starts(
    company({ holders, entries: times(20_000, () => issue('2024-01-01', 'H0', 1)), distributions }),
  );
  const drawn = [];
  await user.opensTab('Dividends');
  await user.tapsRow('May 1, 2024');
  drawn.push(user.rows().length);
  await user.opensTab('Shareholders');
  drawn.push(user.rows().length);
  await user.tapsRow('H0');
  drawn.push(user.rows().length);
  expect(user.rows()[0]).toContain('20,000 held');
  expect(drawn.filter((rows) => rows < 5 || rows > 40)).toEqual([]);
});
