import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card, CardSection } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Row } from '@/components/base/Row';
import { listOptions } from '@/components/base/Segments';
import { Sheet } from '@/components/base/Sheet';
import { TextBox } from '@/components/form/TextField';
import type { StepProps } from '@/hooks/paste/usePaste';
import { describeDoubt, withAnswer, type Doubt, type PasteQuestion } from '@/services/register';

const NAME_HINT = 'A new name, or a shareholder’s name or number';

/** The buttons answer every open case, and each case has its own chooser. */
export function QuestionCard({ text, choices, doubts, plan, form }: StepProps & PasteQuestion): ReactElement {
  const [shown, setShown] = useState(3);
  const [naming, setNaming] = useState<Doubt>();
  const [name, setName] = useState('');
  const open = doubts.filter((doubt) => !doubt.answer);
  const answer = (some: readonly Doubt[], value: string): void =>
    form.change((old) => withAnswer(old, some, value));
  function close(): void {
    if (name.trim()) answer([naming!], `named ${name.trim()}`);
    setNaming(undefined);
    setName('');
  }

  const cases = doubts.slice(0, shown).map((doubt) => {
    const { title, line, choices: own } = describeDoubt(plan, doubt);
    const options = doubt.kind === 'who' ? { ...own, other: 'Give their name…' } : own;
    const onChange = (value: string): void => (value === 'other' ? setNaming(doubt) : answer([doubt], value));
    const look = { asRow: true, label: title, lines: [line] };
    return <Chooser key={doubt.key} {...look} options={options} value={doubt.answer} onChange={onChange} />;
  });
  const buttons = listOptions(choices).map(([value, label]) => (
    <Button key={value} look="quiet" label={label} onPress={() => answer(open, value)} />
  ));
  const more = doubts.length - shown;
  return (
    <Card>
      <CardSection>
        <AppText kind="strong">{text}</AppText>
      </CardSection>
      {cases}
      {more > 0 && <Row title={`${more} more`} icon="chevron-down" onPress={() => setShown(shown + 20)} />}
      {open.length === 0 && doubts.length > 1 && (
        <Chooser
          asRow
          label="All of these"
          shown="Change"
          options={choices}
          onChange={(value) => answer(doubts, value)}
        />
      )}
      {open.length > 0 && <CardSection>{buttons}</CardSection>}
      {naming && (
        <Sheet title="Who is it?" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <TextBox label="Name" kind="name" hint={NAME_HINT} value={name} onChangeText={setName} />
        </Sheet>
      )}
    </Card>
  );
}
