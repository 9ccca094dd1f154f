import { useState, type ReactElement } from 'react';

import { TextButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { usePaste, type ChangeList } from '@/hooks/paste/usePaste';
import { caseOfParty, type PastePlan, type PreviewItem } from '@/services/register';
import { Line, withAnswer, type PastedList, type QuestionCase } from '@/services/rules';

import { ColumnChooser, type ColumnChoice } from './ColumnRows';
import { HolderChooser } from './HolderChooser';
import { Covered } from './Overlay';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';
import { CaseList, type Answering } from './QuestionCard';
import { RestBox } from './RestBox';
import { RowEditor } from './RowEditor';

const START_AGAIN: Question = {
  title: 'Paste another list?',
  text: 'This one has not been saved, and your answers and mends go too.',
  yes: 'Start again',
  dangerous: true,
};

/** A page that is open over the preview. */
type Opened = { line: Line } | { who: QuestionCase } | { choice: ColumnChoice } | 'rest';

type Props = {
  pasted: PastedList;
  onBack(): void;
  onStartAgain(): void;
  onOpenCapital(): void;
  onOpenHolder(id: string): void;
};

export function Preview({ pasted, onBack, onStartAgain, onOpenCapital, onOpenHolder }: Props): ReactElement {
  const form = usePaste(pasted, onBack);
  const { list, plan, changeList } = form;
  const ask = useConfirm();
  const [opened, setOpened] = useState<Opened>();
  const [listedQuestion, setListedQuestion] = useState<string>();
  const close = (): void => setOpened(undefined);
  const closeWith: ChangeList = (change) => {
    changeList(change);
    close();
  };

  const answering: Answering | undefined = plan && {
    plan,
    answers: list.answers,
    onAnswer: (cases, answer) =>
      changeList((latest) =>
        withAnswer(
          latest,
          cases.map(({ key }) => key),
          answer,
        ),
      ),
    onOneByOne: ({ text }) => setListedQuestion(text),
    onTool({ tool }, about) {
      const line = plan.lines.find(({ row }) => row.number === about.subject.row);
      setOpened(tool === 'rest' ? tool : tool === 'holder' ? { who: about } : line && { line });
    },
  };

  function openItem({ holderId, party, line }: PreviewItem): void {
    if (holderId) onOpenHolder(holderId);
    else setOpened(party ? { who: caseOfParty(party) } : line && { line });
  }

  function openedPage(shown: PastePlan, page: Opened): ReactElement {
    if (page === 'rest')
      return <RestBox list={list} onRead={(whole) => closeWith(() => whole)} onBack={close} />;
    if ('line' in page) return <RowEditor plan={shown} line={page.line} onClose={closeWith} />;
    if ('choice' in page) return <ColumnChooser choice={page.choice} onChoose={closeWith} onBack={close} />;
    const choose = (answer: string): void =>
      closeWith((latest) => withAnswer(latest, [page.who.key], answer));
    return <HolderChooser about={page.who} onChoose={choose} onBack={close} />;
  }

  const top = plan && opened && openedPage(plan, opened);
  const cases = answering && listedQuestion && (
    <CaseList
      text={listedQuestion}
      answering={answering}
      over={top}
      onBack={() => setListedQuestion(undefined)}
    />
  );
  return (
    <Covered by={cases || top}>
      <Page
        title="Preview"
        onBack={onBack}
        action={
          <TextButton
            label="Paste another"
            name="Paste another list"
            onPress={async () => (await ask(START_AGAIN)) && onStartAgain()}
          />
        }
        refusal={form.refusal}
        footer={<PreviewFooter form={form} onDone={onBack} />}
      >
        {answering && (
          <PreviewList
            answering={answering}
            onOpenItem={openItem}
            onOpenColumn={(choice) => setOpened({ choice })}
            onOpenCapital={onOpenCapital}
          />
        )}
      </Page>
    </Covered>
  );
}
