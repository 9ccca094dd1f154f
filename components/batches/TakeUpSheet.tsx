import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, TextButton } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { TextBox } from '@/components/form/TextField';
import { useFigures } from '@/hooks/base/useFigures';
import type { AllotmentLine } from '@/services/register';
import { readTakenUp } from '@/services/rules';

type Props = { name: string; line: AllotmentLine; onChange(shares: number): void; onClose(): void };

/** Asks how many of their new shares one holder takes. */
export function TakeUpSheet({ name, line: { entitled, taken }, onChange, onClose }: Props): ReactElement {
  const { count, marks } = useFigures();
  const [typed, setTyped] = useState(String(taken));
  const shares = readTakenUp(typed, entitled, marks);

  function choose(chosen: number): void {
    onChange(chosen);
    onClose();
  }

  const footer = (
    <>
      <TextBox
        label="Shares taken up"
        kind="count"
        selectTextOnFocus
        hint={`At most ${count(entitled)}`}
        option={<TextButton label="All" onPress={() => choose(entitled)} />}
        error={shares.ok ? undefined : shares.message}
        value={typed}
        onChangeText={setTyped}
      />
      <ButtonRow>
        <Button look="quiet" label="Leave out" onPress={() => choose(0)} />
        <Button label="Done" disabled={!shares.ok} onPress={() => shares.ok && choose(shares.value)} />
      </ButtonRow>
    </>
  );
  return <Sheet title={name} onClose={onClose} footer={footer} />;
}
