// What a phone does during and after a Save, checked through props and calls to the platform.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, TextInput } from 'react-native';

import { user } from '@/tests/phoneUser';
import { company, issue } from '@/tests/samples';
import * as steps from '@/tests/steps';

const ISSUED = company({ entries: [issue('2024-01-01', 'A', 10), issue('2024-01-01', 'B', 5)] });

const announced = () =>
  (Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility
  ).mock.calls.map(([message]) => message);
const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : []);

async function touches(name, pageX, pageY) {
  await fireEvent.press(user.control(name), { nativeEvent: { pageX, pageY } });
  await user.settle();
}

test('Save announces the topmost error alone, and focuses it only if it takes text', async () => {
  await user.starts(ISSUED);
  await steps.beginsEntry(user, 'Transfer');
  jest.clearAllMocks();
  await user.taps('Save');
  expect(announced()).toEqual(['From: Choose a shareholder']);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  await steps.fillsEntry(user, 'Transfer', { from: 'A', to: 'B' });
  jest.clearAllMocks();
  await user.taps('Save');
  expect(announced()).toEqual([expect.stringMatching(/^Quantity: Enter a/)]);
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
    'Quantity',
  ]);
});

test('the footer rides on the keyboard, and the focused field keeps clear of both', async () => {
  await user.starts(ISSUED);
  await steps.opensHolderForm(user);
  const footer = screen.getByTestId('footer');
  expect(footer.props.offset).toEqual({ opened: 0 });
  expect(within(footer).getAllByRole('button')).toEqual([user.control('Save')]);
  expect(screen.getByTestId('form').props.bottomOffset).toBe(170);
});

test('a refusal puts the keyboard away and is announced', async () => {
  await user.starts(ISSUED);
  await steps.beginsEntry(user, 'Buyback', { from: 'B', quantity: '7' });
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await user.taps('Save');
  expect(dismiss).toHaveBeenCalled();
  expect(announced().at(-1)).toBe('This change leaves Shareholder B with −2 shares on 2026-06-15.');
});

test('a saving form ignores taps and keys, but does nothing that would end editing', async () => {
  await user.starts(ISSUED);
  await steps.opensHolderForm(user);
  await steps.fillsHolder(user, 'C', 'RN-3');
  const finishSave = await user.holdsSaves();
  await user.taps('Save and add another');
  await user.sees('Saving…');
  await user.types('Name', 'Changed');
  await user.taps('Back');
  await user.seesValue('Name', 'C');
  await user.missesText('Discard changes?');

  // iOS ends editing when an input, or a view around it, stops taking touches.
  const deaf = ancestorsOf(screen.getByLabelText('Name')).filter(
    ({ props }) =>
      props.editable === false ||
      (props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents) === 'none',
  );
  expect(deaf).toEqual([]);
  await finishSave();
  await user.sees('Saved: C · RN-3');
});

if (Platform.OS === 'ios') {
  test('“Saved” is queued, so that VoiceOver says it though the screen changes', async () => {
    await user.starts(ISSUED);
    await steps.addsHolder(user, 'C', 'RN-3');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Saved: C · RN-3',
      { queue: true },
    );
  });
}

if (Platform.OS === 'android') {
  test('the system’s back button waits for a save', async () => {
    await user.starts(ISSUED);
    await steps.opensEntry(user, 'Issue', 'B');
    const finishSave = await user.holdsSaves();
    await steps.tapsMore(user, 'Move earlier');
    await user.pressesBack();
    await finishSave();
    await user.seesFacts({ 'Order on this date': '1 of 2' });
  });
}

test('a touch that was already on its way to the same spot is ignored, and a later one counts', async () => {
  await user.starts(ISSUED);
  await steps.opensEntry(user, 'Issue', 'B');
  await touches('More', 100, 400);
  await touches('Move earlier', 130, 410);
  await user.seesControl('Move earlier');
  await act(() => jest.advanceTimersByTimeAsync(300));
  await touches('Move earlier', 130, 410);
  await user.seesFacts({ 'Order on this date': '1 of 2' });
});

test('a tapped save is stored though no timer fires, as in a paused Android app', async () => {
  await user.starts(ISSUED);
  await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '7' });
  await fireEvent.press(user.control('Save'));
  await act(async () => {
    for (let turn = 0; turn < 5000; turn++) await Promise.resolve();
  });
  expect(await user.stored('transactions')).toHaveLength(3);
});
