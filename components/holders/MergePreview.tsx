import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Card';
import { Fact, FoldedText } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { countDividendsOf, type MergePlan } from '@/services/register';
import { balanceOf } from '@/services/rules';

import { HolderParticulars } from './HolderDetails';
import { HolderSummary } from './HolderSummary';

/** What a merge moves, drops and keeps. */
export function MergePreview({ plan }: { plan: MergePlan }): ReactElement {
  const state = useRegisterState();
  const { count } = useFigures();
  const { duplicate, merged, history, moved, dropped, droppedDetails } = plan;
  return (
    <>
      <Heading text="The duplicate" />
      <Surface>
        <Fact label="Shares held" value={count(balanceOf(state.position, duplicate.id))} />
        <Fact label="Transactions that move" value={count(moved.length)} />
        <Fact label="Saved dividends" value={count(countDividendsOf(state, duplicate))} />
        {dropped.length > 0 && (
          <Fact label="Transfers between the two, dropped" value={count(dropped.length)} />
        )}
        <FoldedText
          label="Kept only in Corrections"
          text={Object.values(droppedDetails).filter(Boolean).join('\n')}
        />
      </Surface>
      <Heading text="The record afterwards" />
      <HolderSummary holder={merged} history={history} />
      <HolderParticulars holder={merged} />
    </>
  );
}
