// An unfinished paste, kept apart from the register and its commits. Losing it harms nothing, so nothing here fails.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '@/services/queue';

const KEY = 'paste-draft';
// At three bytes a character, a value stays under 1 MB, which Android can read. A longer draft has further keys.
const PART_LENGTH = 300_000;

const inTurn = createQueue();

// A part never ends in the middle of a character.
const partsOf = (json: string): string[] =>
  json.match(new RegExp(`[^]{1,${PART_LENGTH}}[\\udc00-\\udfff]?`, 'g'))!;

/** The first key is erased first and written last, so that parts of two drafts are never read as one. */
async function write(draft?: object): Promise<void> {
  const [first, ...rest] = draft ? partsOf(JSON.stringify(draft)) : [];
  if (!first || rest.length > 0)
    await AsyncStorage.multiRemove(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY)).sort(),
    );
  for (const [place, part] of rest.entries()) await AsyncStorage.setItem(`${KEY}/${place}`, part);
  if (first) await AsyncStorage.setItem(KEY, `${rest.length} ${first}`);
}

async function read(): Promise<unknown> {
  const first = (await AsyncStorage.getItem(KEY)) ?? '';
  const parts: (string | null)[] = [first.slice(first.indexOf(' '))];
  for (let place = 0; place < Number.parseInt(first, 10); place++)
    parts.push(await AsyncStorage.getItem(`${KEY}/${place}`));
  return parts.includes(null) ? undefined : JSON.parse(parts.join(''));
}

/** Without a draft, it erases the one that is kept. */
export const keepPasteDraft = (draft?: object): Promise<void> =>
  inTurn(() => write(draft)).catch(() => undefined);

export const loadPasteDraft = (): Promise<unknown> => inTurn(read).catch(() => undefined);
