import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { usePaste, type ChangeList } from '@/hooks/paste/usePaste';
import { caseOfParty, type PreviewItem } from '@/services/register';
import { Line, withAnswer, type PastedList, type QuestionCase } from '@/services/rules';

import { ColumnChooser, type ColumnChoice } from './ColumnRows';
import { HolderChooser } from './HolderChooser';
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

  function overlayOf(shown: Answering): ReactElement | undefined {
    if (opened === 'rest')
      return <RestBox list={list} onRead={(whole) => closeWith(() => whole)} onBack={close} />;
    if (opened && 'line' in opened)
      return <RowEditor plan={shown.plan} line={opened.line} onClose={closeWith} />;
    if (opened && 'choice' in opened)
      return <ColumnChooser choice={opened.choice} onChoose={closeWith} onBack={close} />;
    if (opened)
      return (
        <HolderChooser
          about={opened.who}
          onChoose={(answer) => closeWith((latest) => withAnswer(latest, [opened.who.key], answer))}
          onBack={close}
        />
      );
    const question = shown.plan.questions.find(({ text }) => text === listedQuestion);
    return listedQuestion === undefined ? undefined : (
      <CaseList question={question} answering={shown} onBack={() => setListedQuestion(undefined)} />
    );
  }

  const overlay = answering && overlayOf(answering);
  return (
    <>
      <View aria-hidden={overlay !== undefined} style={styles.page}>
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
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
