import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeTouched,
  entriesLike,
  EQUAL_ENTRY,
  matchWaiting,
  type EntryDetails,
} from '@/services/register';
import { availability, flawOf, formatDate, holderHistory, type ShareTransaction } from '@/services/rules';

/** As much of an entry as its form can read so far. */
export type PartialEntry = Pick<EntryDetails, 'type'> & Partial<EntryDetails>;

const IS_WAITING =
  'This transaction was waiting, and saving puts it back. If there were two like it, enter it twice.';

type EntryNotes = {
  /** How many shares the entry can draw on, and that in words. */
  available?: number;
  supply?: string;
  notices: string[];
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

  function supplyOf(): Pick<EntryNotes, 'available' | 'supply'> {
    if (type === 'issue') {
      const available = position.unissued + (edited?.type === 'issue' ? edited.quantity : 0);
      return { available, supply: `${countOf(available, 'unissued share')} available` };
    }
    if (!holding) return {};
    const { held, available } = holding;
    const limit = available === held ? '' : `. Later transactions leave ${count(available)} available.`;
    return { available, supply: `Held ${countOf(held, 'share')} on ${formatDate(date!, marks)}${limit}` };
  }

  if (!date || !quantity || flawOf(type, quantity, from, to)) return { ...supplyOf(), notices: [] };
  const entry = { ...typed, date, quantity, seq: edited?.date === date ? edited.seq : undefined };
  const notices = [
    entriesLike(transactions, entry).some((other) => other !== edited)
      ? `${EQUAL_ENTRY} You can still save.`
      : undefined,
    !edited && matchWaiting(state, [entry])[0] ? IS_WAITING : undefined,
    describeTouched(state, edited ? [edited] : [], [entry], marks),
  ];
  return { ...supplyOf(), notices: notices.filter((each) => each !== undefined) };
}
