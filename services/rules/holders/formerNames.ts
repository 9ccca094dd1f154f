import { accept, rejectAtOnce, type Reading } from '../input/reading';
import { comparable } from '../input/text';
import { readOptional } from '../input/textFields';
import { LIMITS } from '../limits';

/** The texts once each, without blanks or the one that the holder has now. */
function readFormer(
  texts: readonly string[],
  current: string,
  what: string,
  longest: number,
): Reading<string[]> {
  const kept = new Map<string, string>();
  for (const text of texts) {
    const read = readOptional(text, what, longest);
    if (!read.ok) return read;
    if (read.value !== undefined && !kept.has(comparable(text))) kept.set(comparable(text), read.value);
  }
  kept.delete(comparable(current));
  return accept([...kept.values()]);
}

export function readFormerNames(texts: readonly string[], current: string): Reading<string[] | undefined> {
  const names = readFormer(texts, current, 'A former name', LIMITS.nameLength);
  if (!names.ok) return names;
  if (names.value.length > LIMITS.formerNames)
    return rejectAtOnce(`A shareholder can have at most ${LIMITS.formerNames} former names`);
  return names.value.length > 0 ? names : accept(undefined);
}

/** An empty list is stored too: it says that the numbers in the log were slips. */
export const readFormerNumbers = (texts: readonly string[], current: string): Reading<string[]> =>
  readFormer(texts, current, 'A former number', LIMITS.registrationNumberLength);

/** Whether a name is another one, and not the same in other capitals or spacing. */
export const isRename = (before: string, after: string): boolean => comparable(before) !== comparable(after);
