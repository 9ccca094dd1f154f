import { useDeferredValue, useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import {
  describeTouched,
  distributionsTouched,
  entriesLike,
  historyOf,
  type EntryDetails,
} from '@/services/register';
import { availability, flawOf, type ShareTransaction } from '@/services/rules';

import { useFigures } from './useFigures';

/** As much of an entry as its form can read so far. */
export type Draft = Pick<EntryDetails, 'type'> &
  Partial<Pick<EntryDetails, 'date' | 'fromShareholderId' | 'toShareholderId' | 'quantity'>>;

type EntryNotes = {
  /** How many shares the entry can draw on. */
  supply?: string;
  equalEntry?: string;
  touchedDividends?: string;
};

/** What the register has to say about an entry before it is saved. */
export function useEntryNotes(draft: Draft, edited?: ShareTransaction): EntryNotes {
  const { transactions, distributions, position } = useRegisterState();
  const { marks, count, countOf } = useFigures();
  const { type, date, fromShareholderId: from, toShareholderId: to } = draft;
  // One date can have thousands of entries, so the keystroke is drawn before they are compared.
  const quantity = useDeferredValue(draft.quantity);

  const holding = useMemo(
    () => (from && date ? availability(historyOf(transactions, from), date, edited) : undefined),
    [transactions, from, date, edited],
  );

  const notices = useMemo(() => {
    if (!date || !quantity || flawOf(type, quantity, from, to)) return {};
    const entry = { type, date, fromShareholderId: from, toShareholderId: to, quantity };
    const hasEqual = entriesLike(transactions, entry).some((other) => other !== edited);
    return {
      equalEntry: hasEqual ? 'An equal transaction is already recorded. You can still save.' : undefined,
      touchedDividends: describeTouched(distributionsTouched(distributions, edited, entry), marks),
    };
  }, [transactions, distributions, edited, type, date, from, to, quantity, marks]);

  function describeSupply(): string | undefined {
    if (type === 'issue') {
      const unissued = position.unissued + (edited?.type === 'issue' ? edited.quantity : 0);
      return `${countOf(unissued, 'unissued share')} available`;
    }
    if (!holding) return undefined;
    const held = `Held ${countOf(holding.held, 'share')} on ${date}`;
    if (holding.available === holding.held) return held;
    return `${held}. Other entries leave ${count(holding.available)} available.`;
  }

  return { supply: describeSupply(), ...notices };
}
