import AsyncStorage from '@react-native-async-storage/async-storage';

import { keepPasteDraft, loadPasteDraft } from './pasteDraft';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: new (jest.requireActual('@/tests/fakeStorage').FakeStorage)(),
}));

const LONG = { text: '株𠮷'.repeat(400_000) };

test('a draft has one key of its own, and none once it is erased', async () => {
  await AsyncStorage.setItem('register/capital', 'kept');
  await keepPasteDraft({ step: 1 });
  expect([await loadPasteDraft(), AsyncStorage.disk.size]).toEqual([{ step: 1 }, 2]);
  await keepPasteDraft();
  expect([await loadPasteDraft(), [...AsyncStorage.disk.keys()]]).toEqual([undefined, ['register/capital']]);
});

test('a long draft comes back whole from values under 1 MB, and is all erased', async () => {
  await keepPasteDraft(LONG);
  for (const [key, value] of AsyncStorage.disk) {
    expect(Buffer.byteLength(value)).toBeLessThan(1e6);
    AsyncStorage.disk.set(key, Buffer.from(value).toString());
  }
  expect((await loadPasteDraft()).text === LONG.text).toBe(true);
  await keepPasteDraft({ step: 0 });
  await keepPasteDraft();
  expect([...AsyncStorage.disk.keys()].filter((key) => key.startsWith('paste'))).toEqual([]);
});

test('a write that fails part way, or a lost part, leaves no draft and throws nothing', async () => {
  await keepPasteDraft(LONG);
  AsyncStorage.disk.delete('paste-draft/1');
  expect(await loadPasteDraft()).toBeUndefined();
  await keepPasteDraft(LONG);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  await keepPasteDraft({ text: 'x'.repeat(700_000) });
  expect(await loadPasteDraft()).toBeUndefined();
});
