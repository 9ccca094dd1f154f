import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { FoldedText } from '@/components/base/FoldedText';
import { Heading } from '@/components/base/Heading';
import { RecordList } from '@/components/base/RecordList';
import { Surface } from '@/components/base/Surface';
import { EntryRow } from '@/components/ledger/EntryRow';
import { useFigures } from '@/hooks/base/useFigures';
import { countDividendsOf, nameAndNumber, type MergePlan, type RegisterState } from '@/services/register';
import { balanceOf } from '@/services/rules';

import { HolderParticulars } from './HolderParticulars';
import { HolderSummary } from './HolderSummary';

type Props = { plan: MergePlan; state: RegisterState; onSwap(): void };

/** What a merge moves, drops and keeps, over the duplicate's entries. */
export function MergePreview({ plan, state, onSwap }: Props): ReactElement {
  const { count } = useFigures();
  const { duplicate, merged, history, moved, dropped, droppedDetails } = plan;
  const entries = useMemo(() => dropped.concat(moved), [dropped, moved]);
  const isAnyDropped = dropped.length > 0 || Object.values(droppedDetails).some(Boolean);

  const summary = (
    <>
      <Surface>
        <FoldedText label="Stays" text={nameAndNumber(plan.survivor)} />
        <FoldedText label="Duplicate" text={nameAndNumber(duplicate)} />
        <Button look="quiet" label="Swap who stays" onPress={onSwap} />
      </Surface>
      <Heading text="What moves" />
      <Surface>
        <Fact label="Shares held" value={count(balanceOf(state.position, duplicate.id))} />
        <Fact label="Transactions" value={count(moved.length)} />
        <Fact label="Saved dividends" value={count(countDividendsOf(state, duplicate))} />
      </Surface>
      {isAnyDropped && (
        <>
          <Heading text="What only Corrections keeps" />
          <Surface>
            {dropped.length > 0 && <Fact label="Transfers between the two" value={count(dropped.length)} />}
            <FoldedText label="Duplicate’s email" text={droppedDetails.email} />
            <FoldedText label="Duplicate’s address" text={droppedDetails.address} />
            <FoldedText label="Duplicate’s notes" text={droppedDetails.notes} />
          </Surface>
        </>
      )}
      <Heading text="The record afterwards" />
      <HolderSummary holder={merged} history={history} />
      <HolderParticulars holder={merged} />
    </>
  );

  return (
    <RecordList
      view={merged.id}
      header={summary}
      items={entries}
      keyOf={({ id }) => id}
      startsCard={(_entry, index) => index === 0 && 'The duplicate’s transactions'}
      rowFor={(entry, index) => (
        <EntryRow entry={entry} state={state} remark={index < dropped.length ? 'dropped' : 'moves'} />
      )}
    />
  );
}
