import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeTouched, entriesLike, type EntryDetails } from '@/services/register';
import { availability, flawOf, holderHistory, type ShareTransaction } from '@/services/rules';

/** As much of an entry as its form can read so far. */
export type PartialEntry = Pick<EntryDetails, 'type'> &
  Partial<Pick<EntryDetails, 'date' | 'fromShareholderId' | 'toShareholderId' | 'quantity'>>;

type EntryNotes = {
  /** How many shares the entry can draw on. */
  supply?: string;
  equalEntry?: string;
  touchedDividends?: string;
};

/** What the register has to say about an entry before it is saved. */
export function useEntryNotes(typed: PartialEntry, edited?: ShareTransaction): EntryNotes {
  const state = useRegisterState();
  const { transactions, position } = state;
  const { marks, count, countOf } = useFigures();
  const { type, date, quantity, fromShareholderId: from, toShareholderId: to } = typed;

  const holding = useMemo(
    () => (from && date ? availability(holderHistory(transactions, from), date, edited) : undefined),
    [transactions, from, date, edited],
  );

  const notices = useMemo(() => {
    if (!date || !quantity || flawOf(type, quantity, from, to)) return {};
    const entry = { type, date, fromShareholderId: from, toShareholderId: to, quantity };
    const hasEqual = entriesLike(transactions, entry).some((other) => other !== edited);
    return {
      equalEntry: hasEqual ? 'An equal transaction is already recorded. You can still save.' : undefined,
      touchedDividends: describeTouched(state, edited ? [edited] : [], [entry], marks),
    };
  }, [state, transactions, edited, type, date, from, to, quantity, marks]);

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
