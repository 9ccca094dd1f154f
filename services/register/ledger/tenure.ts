import { formatDate, type HolderHistory, type Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { isJoiningDateKnown } from './openingBalances';

export type Tenure = Readonly<{
  firstHeld?: string;
  /** The first day of their present or last unbroken holding. */
  since?: string;
  /** When their last share left, if they hold none now. */
  ceased?: string;
}>;

/** Only a day that closes with no shares breaks a holding, so shares that leave and return within one do not. */
export function tenureOf({ entries, balances }: HolderHistory): Tenure {
  if (entries.length === 0) return {};
  const last = entries.length - 1;
  const closesEmpty = (index: number): boolean =>
    balances[index] === 0 && entries[index].date !== entries[index + 1].date;

  let start = last;
  while (start > 0 && !closesEmpty(start - 1)) start--;
  return {
    firstHeld: entries[0].date,
    since: entries[start].date,
    ceased: balances[last] === 0 ? entries[last].date : undefined,
  };
}

/** "Holder since 18 Apr 2006". An opening balance may not say when its holder joined. */
export function describeTenure(
  state: RegisterState,
  history: HolderHistory,
  marks: Marks,
): string | undefined {
  const { firstHeld, since, ceased } = tenureOf(history);
  if (!firstHeld || !since) return undefined;
  const date = (day: string): string => formatDate(day, marks);
  const isKnown = isJoiningDateKnown(state, history.entries[0]);
  const joined = `Joined ${isKnown ? '' : 'on or before '}${date(firstHeld)}`;
  if (ceased) return `${joined}, left ${date(ceased)}`;
  if (since !== firstHeld) return `${joined}, and again ${date(since)}`;
  return isKnown ? `Holder since ${date(since)}` : joined;
}
