import { formatDate, type HolderHistory, type Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { isJoiningDateKnown } from './openingBalances';

/**
 * "Holder since 18 Apr 2006". An opening balance may not say when its holder joined. Only a day that closes with
 * no shares breaks a holding, so shares that leave and return within one do not.
 */
export function describeTenure(
  state: RegisterState,
  { entries, balances }: HolderHistory,
  marks: Marks,
): string | undefined {
  if (entries.length === 0) return undefined;
  const dateOf = (index: number): string => formatDate(entries.at(index)!.date, marks);
  const isKnown = isJoiningDateKnown(state, entries[0]);
  const joined = `Joined ${isKnown ? '' : 'on or before '}${dateOf(0)}`;
  if (balances.at(-1) === 0) return `${joined}, left ${dateOf(-1)}`;
  const lastBreak = entries.findLastIndex(
    ({ date }, index) => balances[index] === 0 && date !== entries[index + 1].date,
  );
  if (lastBreak >= 0) return `${joined}, and again ${dateOf(lastBreak + 1)}`;
  return isKnown ? `Holder since ${dateOf(0)}` : joined;
}
