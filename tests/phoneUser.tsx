// A user of the app under Jest. e2e/browserUser.ts offers the same steps in Chromium.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { BackHandler, Platform } from 'react-native';

import { App } from '@/app/App';
import { createDeviceRepository } from '@/services/storage';

import { diskWith, FakeStorage, repositoryOn } from './fakeStorage';

const wordsIn = (node) => (typeof node === 'string' ? node : node.children.map(wordsIn).join(''));
const textsIn = (node) =>
  node.props['aria-hidden']
    ? []
    : node.type === 'Text'
      ? [wordsIn(node).replace(/\u00a0/g, ' ')]
      : node.children.flatMap(textsIn);

/** Where FlashList has put the cell that holds a row. It recycles cells, so the tree's order says nothing. */
function topOf(node) {
  if (!node) return Infinity;
  return node.props.index === undefined ? topOf(node.parent) : node.props.style.top;
}

const linesOf = (testID) =>
  screen
    .queryAllByTestId(testID)
    .sort((a, b) => topOf(a) - topOf(b) || 0)
    .map((node) => textsIn(node).join(' | '));

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

async function press(element) {
  await fireEvent.press(element);
  await settle();
}

const control = (name) => {
  const scope = screen.queryByTestId('dialog') ? within(screen.getByTestId('dialog')) : screen;
  return scope.getByRole(/^(button|radio|checkbox)$/, { name });
};

/** The props that the platform's date picker is given. */
async function openDatePicker(label) {
  if (!screen.queryByLabelText(label)) await press(control(new RegExp(`^${label}: `)));
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  globalThis.setTimeZone('UTC');
  expect(errors).toEqual([]);
});

export const user = {
  expect,
  control,
  openDatePicker,
  settle,
  rows: () => linesOf('row'),

  async starts(
    collections = {},
    { locale = 'en-US', timeZone = 'UTC', now = '2026-06-15T12:00:00Z', repository } = {},
  ) {
    const [, group, , decimal] = new Intl.NumberFormat(locale)
      .formatToParts(10000.5)
      .map((part) => part.value);
    getLocales.mockReturnValue([
      {
        languageTag: locale,
        regionCode: locale.split('-')[1],
        decimalSeparator: decimal,
        digitGroupingSeparator: group,
      },
    ]);
    globalThis.setTimeZone(timeZone);
    jest.setSystemTime(new Date(now));
    Object.assign(AsyncStorage, new FakeStorage(await diskWith(collections)));
    await render(<App repository={repository ?? createDeviceRepository()} />);
    await settle();
  },
  async restarts() {
    await screen.unmount();
    Object.assign(AsyncStorage, AsyncStorage.restarted());
    await render(<App repository={createDeviceRepository()} />);
    await settle();
  },
  stored: (collection) => repositoryOn(AsyncStorage.restarted()).load(collection),
  async fillsDisk(full = true) {
    AsyncStorage.fails = () => full;
  },
  async losesValues(pattern) {
    for (const key of [...AsyncStorage.disk.keys()]) if (pattern.test(key)) AsyncStorage.disk.delete(key);
  },
  /** Makes saves wait, and gives the step that lets them finish. */
  async holdsSaves() {
    let finish;
    const held = new Promise((resolve) => (finish = resolve));
    const setItem = AsyncStorage.setItem.bind(AsyncStorage);
    AsyncStorage.setItem = (...item) => held.then(() => setItem(...item));
    return async () => {
      finish();
      await settle();
    };
  },

  taps: (name) => press(control(name)),
  async tapsTwice(name) {
    const button = control(name);
    await act(async () =>
      [button, button].forEach((each) =>
        each.props.onClick({ nativeEvent: {}, target: each, currentTarget: each }),
      ),
    );
    await settle();
  },
  /** Android's own back button. */
  async pressesBack() {
    await act(async () =>
      BackHandler.addEventListener.mock.calls.findLast(([event]) => event === 'hardwareBackPress')[1](),
    );
    await settle();
  },
  opensTab: (name) => press(screen.getByTestId(`tab-${name}`)),
  tapsRow: (...texts) =>
    press(
      screen
        .getAllByTestId('row')
        .sort((a, b) => topOf(a) - topOf(b))
        .find((row) => texts.every((text) => within(row).queryAllByText(text).length > 0)),
    ),
  async types(label, text) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  },
  async picksDate(label, date) {
    const picker = await openDatePicker(label);
    // As the platforms do: the chosen day in local time, at the time of day of the old value.
    const [year, month, day] = date.split('-').map(Number);
    const picked = new Date(year, month - 1, day, picker.value.getHours());
    expect(picked < picker.minimumDate || picked > picker.maximumDate).toBe(false);
    await act(async () => picker.onValueChange({}, picked));
    await settle();
  },

  sees: (text) => waitFor(() => expect(screen.queryAllByText(text)).not.toHaveLength(0)),
  missesText: (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0)),
  seesControl: (name) => waitFor(() => control(name)),
  missesControl: async (name) => expect(screen.queryByRole('button', { name })).toBeNull(),
  seesDisabled: async (name) => expect(control(name)).toBeDisabled(),
  seesChosen: async (name) => expect(control(name)).toBeChecked(),
  seesValue: async (label, value) => expect(screen.getByLabelText(label)).toHaveDisplayValue(value),
  seesRows: (rows) => waitFor(() => expect(linesOf('row')).toEqual(rows)),
  seesTitles: (titles) =>
    waitFor(() => expect(linesOf('row').map((row) => row.split(' | ')[0])).toEqual(titles)),
  seesFacts: (facts) =>
    waitFor(() =>
      expect(Object.fromEntries(linesOf('fact').map((fact) => fact.split(' | ')))).toMatchObject(facts),
    ),
  async seesDate(label, date) {
    const { value } = await openDatePicker(label);
    expect([value.getFullYear(), value.getMonth() + 1, value.getDate()]).toEqual(date.split('-').map(Number));
  },
};

/** Declares a test for each journey. */
export const journeys = (byName) =>
  test.each(Object.entries(byName))('%s', (_name, journey) => journey(user));
