import { useState, type ComponentProps, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { TextBox } from '@/components/form/TextField';
import type { StepProps } from '@/hooks/paste/usePaste';
import { withRest } from '@/services/register';
import { describeSheetRow, lastWholeRow } from '@/services/rules';

// Longer text is not put back into the field, where laying it out would take long.
const LONGEST_SHOWN = 5000;

type Props = Pick<ComponentProps<typeof TextBox>, 'label' | 'value' | 'error' | 'onChangeText'> & {
  onPaste(text: string): void;
};

const linesIn = (text: string): number => text.trim().split(/[\r\n]+/).length;

/** Several lines that arrive at once are read without a further tap. */
export function PasteField({ value = '', onChangeText, onPaste, ...words }: Props): ReactElement {
  function change(text: string): void {
    if (text.length <= LONGEST_SHOWN) onChangeText?.(text);
    if (text.length > LONGEST_SHOWN || (text.length > value.length + 1 && linesIn(text) > linesIn(value)))
      onPaste(text);
  }
  const hint = 'Touch and hold the field, then choose Paste';
  return <TextBox {...words} kind="list" hint={hint} value={value} onChangeText={change} />;
}

/** Shows where the list ends, since phones cut a long paste without saying so, and takes the rest. */
export function LastRow({ plan: { list }, paste, form }: StepProps): ReactElement {
  const [rest, setRest] = useState<{ error?: string }>();
  const { rows } = list.sheet;
  const last = describeSheetRow(rows[rows.length - 1]);
  function join(text: string): void {
    const error = form.open(withRest(paste, list, text), 1);
    setRest(error ? { error } : undefined);
  }
  return (
    <Card>
      <Row title="Last row read" lines={[last]} choice="Paste the rest" onPress={() => setRest({})} />
      {rest && (
        <Sheet title="Paste the rest" onClose={() => setRest(undefined)}>
          <AppText>Copy your list again, from this row to the end. No row will count twice.</AppText>
          <AppText kind="strong">{describeSheetRow(lastWholeRow(rows))}</AppText>
          <PasteField label="The rest of your list" error={rest.error} onPaste={join} />
        </Sheet>
      )}
    </Card>
  );
}
