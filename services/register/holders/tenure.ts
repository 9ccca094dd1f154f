import type { HolderHistory } from '@/services/rules';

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
