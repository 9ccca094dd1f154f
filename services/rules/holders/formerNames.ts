import { accept, rejectAtOnce, type Reading } from '../input/reading';
import { comparable } from '../input/text';
import { readOptional } from '../input/textFields';
import { LIMITS } from '../limits';

/** The names once each, without blanks or the name that the holder has now. */
export function readFormerNames(names: readonly string[], current: string): Reading<string[] | undefined> {
  const kept = new Map<string, string>();
  for (const text of names) {
    const name = readOptional(text, 'A former name', LIMITS.nameLength);
    if (!name.ok) return name;
    if (name.value !== undefined && !kept.has(comparable(text))) kept.set(comparable(text), name.value);
  }
  kept.delete(comparable(current));
  if (kept.size > LIMITS.formerNames) {
    return rejectAtOnce(`A shareholder can have at most ${LIMITS.formerNames} former names`);
  }
  return accept(kept.size > 0 ? [...kept.values()] : undefined);
}

/** Whether a name is another one, and not the same in other capitals or spacing. */
export const isRename = (before: string, after: string): boolean => comparable(before) !== comparable(after);
