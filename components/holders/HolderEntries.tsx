import { useMemo, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { EntryRow } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeOtherParty } from '@/services/register';
import { changeFor, type HolderHistory, type ShareTransaction } from '@/services/rules';

type Props = { history: HolderHistory; header: ReactNode; onOpen(id: string): void };

/** A holder's transactions, newest first, each with the balance after it. */
export function HolderEntries({ history, header, onOpen }: Props): ReactElement {
  const state = useRegisterState();
  const { count, countOf } = useFigures();
  const { shareholderId, entries, balances } = history;
  const newestFirst = useMemo(() => entries.slice().reverse(), [entries]);

  function rowFor(entry: ShareTransaction, index: number): ReactElement {
    const change = changeFor(shareholderId, entry);
    return (
      <EntryRow
        entry={entry}
        parties={describeOtherParty(state, entry, shareholderId)}
        figure={(change > 0 ? '+' : '') + count(change)}
        caption={`Balance ${count(balances[entries.length - 1 - index])}`}
        onPress={() => onOpen(entry.id)}
      />
    );
  }

  return (
    <RecordList
      view={shareholderId}
      header={
        <>
          {header}
          {entries.length > 0 && (
            <AppText kind="strong" role="heading" aria-level={2}>
              {countOf(entries.length, 'transaction')}
            </AppText>
          )}
        </>
      }
      items={newestFirst}
      keyOf={({ id }) => id}
      rowFor={rowFor}
      empty={<EmptyState icon="swap-horizontal" title="No transactions yet" />}
    />
  );
}
