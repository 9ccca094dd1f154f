import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow, TextButton } from '@/components/base/Button';
import { RecordList } from '@/components/base/RecordList';
import { Surface } from '@/components/base/Surface';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFigures } from '@/hooks/base/useFigures';
import { describeChosenHolder, type PastePlan } from '@/services/register';
import {
  isOpen,
  readDate,
  type Answers,
  type Choices,
  type PasteQuestion,
  type QuestionCase,
} from '@/services/rules';
import { space, tones } from '@/theme';

import { Overlay } from './Overlay';

/** What a question's controls work with. */
export type Answering = Readonly<{
  plan: PastePlan;
  /** As typed, which for a date may be no answer yet. */
  answers: Answers;
  onAnswer(cases: readonly QuestionCase[], answer: string): void;
  onTool(question: PasteQuestion, about: QuestionCase): void;
  onOneByOne(question: PasteQuestion): void;
}>;

type Props = { question: PasteQuestion; answering: Answering };
type ListProps = { text: string; answering: Answering; over?: ReactElement; onBack(): void };

const MOST_IN_CARD = 6;
const EXAMPLES = 2;
const OPENING_DATE = 'Date of the opening shares';

function ChoiceButtons({
  choices,
  chosen,
  onChoose,
}: {
  choices: Choices;
  chosen?: string;
  onChoose(answer: string): void;
}): ReactElement[] {
  return Object.entries(choices).map(([answer, label]) => (
    <Button
      key={answer}
      look={answer === chosen ? 'main' : 'quiet'}
      label={answer === chosen ? `✓ ${label}` : label}
      onPress={() => onChoose(answer)}
    />
  ));
}

/** One row, name or value, with the ways to answer for it alone. */
function CaseAnswers({ question, about, answering }: Props & { about: QuestionCase }): ReactElement {
  const { plan, answers, onAnswer, onTool } = answering;
  const { subject, answer, key } = about;
  const { tool } = question;
  const choices = { ...subject.choices, ...question.choices };
  const { today } = plan.context.options;
  const typed = answers.get(key) ?? '';
  const date = readDate(typed, today);
  const chosenHolder =
    tool === 'holder' && answer && !choices[answer] && `✓ ${describeChosenHolder(plan.state, answer)}`;
  const toolLabels = {
    mend: `Mend row ${subject.row}`,
    rest: 'No, paste the rest',
    holder: chosenHolder || 'Choose or name someone…',
  };
  return (
    <View style={styles.case}>
      <AppText kind="small">{subject.describe()}</AppText>
      {tool === 'date' && (
        <FieldFrame label={OPENING_DATE} error={typed && !date.ok ? date.message : undefined}>
          <DateInput
            label={OPENING_DATE}
            value={typed}
            today={today}
            onChange={(picked) => onAnswer([about], picked)}
          />
        </FieldFrame>
      )}
      <ButtonRow>
        <ChoiceButtons choices={choices} chosen={answer} onChoose={(choice) => onAnswer([about], choice)} />
        {tool && tool !== 'date' && (
          <Button
            look={chosenHolder ? 'main' : 'quiet'}
            label={toolLabels[tool]}
            onPress={() => onTool(question, about)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

/** A tap answers all the cases that are open or, once none is, changes them all. */
function AnswersForAll({ question, answering }: Props): ReactElement {
  const { count } = useFigures();
  const cases = isOpen(question)
    ? question.cases.filter(({ answer }) => answer === undefined)
    : question.cases;
  const [first] = cases;
  const chosen = cases.every(({ answer }) => answer === first.answer) ? first.answer : undefined;
  return (
    <>
      {cases.slice(0, EXAMPLES).map(({ key, subject }) => (
        <AppText key={key} kind="small">
          {subject.describe()}
        </AppText>
      ))}
      {cases.length > 1 && (
        <AppText kind="label" muted>
          {cases.length > EXAMPLES ? `For all ${count(cases.length)} like these:` : 'For both:'}
        </AppText>
      )}
      <ButtonRow>
        <ChoiceButtons
          choices={question.choices}
          chosen={chosen}
          onChoose={(choice) => answering.onAnswer(cases, choice)}
        />
      </ButtonRow>
      <ButtonRow>
        {question.tool === 'mend' && (
          <TextButton
            label={`Mend row ${first.subject.row}`}
            onPress={() => answering.onTool(question, first)}
          />
        )}
        <TextButton label="See them one by one" onPress={() => answering.onOneByOne(question)} />
      </ButtonRow>
    </>
  );
}

export function QuestionCard({ question, answering }: Props): ReactElement {
  const { text, advice, cases, isOneByOne } = question;
  return (
    <Surface testID="question" style={[styles.card, isOpen(question) && styles.open]}>
      <AppText kind="strong" role="heading" aria-level={2}>
        {text}
      </AppText>
      {advice && (
        <AppText kind="small" muted>
          {advice}
        </AppText>
      )}
      {cases.length <= (isOneByOne ? MOST_IN_CARD : 1) ? (
        cases.map((about) => (
          <CaseAnswers key={about.key} question={question} about={about} answering={answering} />
        ))
      ) : (
        <AnswersForAll question={question} answering={answering} />
      )}
    </Surface>
  );
}

/** Every case of a question. It is empty once mends have left none. */
export function CaseList({ text, answering, over, onBack }: ListProps): ReactElement {
  const question = answering.plan.questions.find((each) => each.text === text);
  return (
    <Overlay title="One by one" over={over} onBack={onBack} footer={<Button label="Done" onPress={onBack} />}>
      <RecordList
        header={<AppText kind="strong">{question?.text ?? 'None of these is left to answer.'}</AppText>}
        items={question?.cases ?? []}
        keyOf={({ key }) => key}
        rowFor={(about) => (
          <Surface>
            <CaseAnswers question={question!} about={about} answering={answering} />
          </Surface>
        )}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small },
  open: { borderLeftWidth: space.tight, borderLeftColor: tones.amber.ink },
  case: { gap: space.small },
});
