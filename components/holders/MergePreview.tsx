import { useMemo, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { FoldedText } from '@/components/base/FoldedText';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import {
  countDividendsOf,
  describeParties,
  numberLabel,
  TYPE_LABELS,
  type MergePlan,
} from '@/services/register';
import { balanceOf } from '@/services/rules';

import { HolderParticulars } from './HolderParticulars';
import { HolderSummary } from './HolderSummary';

const Heading = ({ text }: { text: string }): ReactElement => (
  <AppText kind="strong" role="heading" aria-level={2}>
    {text}
  </AppText>
);

/** What a merge moves, drops and keeps, over the duplicate's entries. */
export function MergePreview({ plan, header }: { plan: MergePlan; header: ReactNode }): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const { duplicate, merged, history, moved, dropped, droppedDetails } = plan;
  const entries = useMemo(() => dropped.concat(moved), [dropped, moved]);

  const summary = (
    <>
      {header}
      <Surface>
        <Heading text="What moves" />
        <Fact label="Shares held" value={count(balanceOf(state.position, duplicate.id))} />
        <Fact label="Transactions" value={count(moved.length)} />

        <Fact label="Saved dividends" value={count(countDividendsOf(state, duplicate))} />

        <AppText kind="small" muted>
          Saved dividends stay as they are, and count towards the one who stays.
        </AppText>
      </Surface>
      <Surface>
        <Heading text="What is dropped" />
        <Fact label="Registration number" value={numberLabel(duplicate.registrationNumber)} />
        {dropped.length > 0 && <Fact label="Transfers between the two" value={count(dropped.length)} />}
        <FoldedText label="Duplicate’s email" text={droppedDetails.email} />
        <FoldedText label="Duplicate’s address" text={droppedDetails.address} />
        <FoldedText label="Duplicate’s notes" text={droppedDetails.notes} />
        <AppText kind="small" muted>
          The number becomes a former number. Corrections keeps a record of the rest.
        </AppText>
      </Surface>
      <Heading text="What is kept" />
      <HolderSummary holder={merged} history={history} />
      <HolderParticulars holder={merged} />
      {entries.length > 0 && <Heading text="The duplicate’s transactions" />}
    </>
  );

  return (
    <RecordList
      view={merged.id}
      header={summary}
      items={entries}
      keyOf={({ id }) => id}
      rowFor={(entry, index) => (
        <Row
          title={TYPE_LABELS[entry.type]}
          lines={[describeParties(state, entry), entry.date]}
          figure={count(entry.quantity)}
          caption={index < dropped.length ? 'dropped' : 'moves'}
        />
      )}
    />
  );
}
