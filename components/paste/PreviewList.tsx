import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Toolbar } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Segments } from '@/components/base/Segments';
import {
  resultItems,
  rowItems,
  type PastePlan,
  type PreviewItem,
  type PreviewItems,
} from '@/services/register';
import { isOpen, type PasteQuestion } from '@/services/rules';

import { ColumnRows, type ColumnChoice } from './ColumnRows';
import { QuestionCard, type Answering } from './QuestionCard';
import { Summary } from './Summary';

const SUMMARY = { key: 'summary' };
const VIEWS = ['Result', 'Rows', 'Columns', 'Answers'] as const;

type PreviewView = (typeof VIEWS)[number];
type Item = PreviewItems[number] | PasteQuestion | typeof SUMMARY;

type Props = {
  answering: Answering;
  onOpenItem(item: PreviewItem): void;
  onOpenColumn(choice: ColumnChoice): void;
  onOpenCapital(): void;
};

function itemsIn(view: PreviewView, plan: PastePlan): readonly Item[] {
  if (view === 'Rows') return rowItems(plan);
  if (view === 'Columns') return [];
  if (view === 'Answers')
    return plan.questions.length > 0 ? plan.questions : ['This list raised no questions.'];
  // A date stays in place, since a picker reports one before the user has finished.
  const asked = plan.questions.filter((question) => isOpen(question) || question.tool === 'date');
  return [...asked, SUMMARY, ...resultItems(plan)];
}

const typeOf = (item: Item): string =>
  typeof item === 'string' ? 'title' : 'cases' in item ? 'question' : 'describe' in item ? 'row' : 'summary';

/** The questions and the result of a paste, with its rows, columns and answers a tap away. */
export function PreviewList({ answering, onOpenItem, onOpenColumn, onOpenCapital }: Props): ReactElement {
  const { plan } = answering;
  const [view, setView] = useState<PreviewView>('Result');
  const items = useMemo(() => itemsIn(view, plan), [view, plan]);

  function rowFor(item: Item): ReactElement {
    if (typeof item === 'string')
      return (
        <AppText kind="label" muted role="heading" aria-level={2}>
          {item}
        </AppText>
      );
    if ('cases' in item) return <QuestionCard question={item} answering={answering} />;
    if (!('describe' in item)) return <Summary plan={plan} onOpenCapital={onOpenCapital} />;
    const opens = item.holderId ?? item.party ?? item.line;
    return <Row {...item.describe()} onPress={opens ? () => onOpenItem(item) : undefined} />;
  }

  return (
    <>
      <Toolbar>
        <Segments
          label="Show"
          options={VIEWS.map((value) => ({ value, label: value }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <RecordList
        // A new first question must not appear out of sight.
        view={view === 'Result' ? plan.questions.find(isOpen)?.text : view}
        header={view === 'Columns' && <ColumnRows context={plan.context} onOpen={onOpenColumn} />}
        items={items}
        keyOf={(item) => (typeof item === 'string' ? item : 'cases' in item ? item.text : item.key)}
        typeOf={typeOf}
        rowFor={rowFor}
      />
    </>
  );
}
