import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { ChooserButton, type ChooserLook } from '@/components/base/Chooser';
import { Sheet } from '@/components/base/Sheet';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { readAnyDate, readDate, type Reading } from '@/services/rules';

import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';

type Props = ChooserLook & {
  /** '' while there is none. */
  value: string;
  /** What the chooser says, where that is not the date. */
  shown?: string;
  allowsFuture?: boolean;
  onChange(date: string): void;
};

/** A date as a small chooser, outside a form. It gives the date once it is one that can be used. */
export function DateChooser({ value, shown, allowsFuture, onChange, ...look }: Props): ReactElement {
  const { date } = useFigures();
  const today = useToday();
  // There is none while the sheet is closed.
  const [picked, setPicked] = useState<string>();
  const read = (day: string): Reading<string> => (allowsFuture ? readAnyDate(day) : readDate(day, today));
  const reading = read(picked ?? today);
  const words = { label: 'Choose a date', error: reading.ok ? undefined : reading.message };

  function choose(day: string): void {
    if (!read(day).ok) return;
    setPicked(undefined);
    onChange(day);
  }

  const buttons = (
    <ButtonRow>
      <Button look="quiet" label="Today" onPress={() => choose(today)} />
      <Button label="Done" onPress={() => choose(picked!)} />
    </ButtonRow>
  );
  return (
    <>
      <ChooserButton
        {...look}
        shown={shown ?? (value ? date(value) : 'Choose')}
        onPress={() => setPicked(value || today)}
      />
      {picked !== undefined && (
        <Sheet title={look.label} onClose={() => setPicked(undefined)} footer={buttons}>
          <FieldFrame {...words}>
            <DateInput
              {...words}
              asCalendar
              value={picked}
              allowsFuture={allowsFuture}
              onChange={setPicked}
            />
          </FieldFrame>
        </Sheet>
      )}
    </>
  );
}
