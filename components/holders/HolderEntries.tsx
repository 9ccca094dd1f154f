import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { EntryBadge } from '@/components/ledger/EntryRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describePrice, holderLabel, KIND_LABELS, kindOf } from '@/services/register';
import { changeFor, type HolderHistory, type ShareTransaction } from '@/services/rules';

type Props = { history: HolderHistory; header: ReactNode; onOpen(id: string): void };

/** A holder's transactions, newest first, each with the balance after it. */
export function HolderEntries({ history, header, onOpen }: Props): ReactElement {
  const state = useRegisterState();
  const { count, date, marks } = useFigures();
  const { shareholderId, entries, balances } = history;
  const newestFirst = useMemo(() => entries.slice().reverse(), [entries]);

  function rowFor(entry: ShareTransaction, index: number): ReactElement {
    const change = changeFor(shareholderId, entry);
    const { fromShareholderId: from, toShareholderId: to } = entry;
    const other =
      from && to && (change > 0 ? `from ${holderLabel(state, from)}` : `to ${holderLabel(state, to)}`);
    const kind = kindOf(state, entry);
    return (
      <Row
        badge={<EntryBadge kind={kind} />}
        title={[KIND_LABELS[kind], other, describePrice(entry, marks)].filter(Boolean).join(' ')}
        lines={[date(entry.date)]}
        figure={(change > 0 ? '+' : '') + count(change)}
        caption={`${count(balances[entries.length - 1 - index])} held`}
        onPress={() => onOpen(entry.id)}
      />
    );
  }

  return (
    <RecordList
      view={shareholderId}
      header={header}
      items={newestFirst}
      keyOf={({ id }) => id}
      rowFor={rowFor}
      empty={<EmptyState icon="swap-horizontal" title="No transactions yet" />}
    />
  );
}
