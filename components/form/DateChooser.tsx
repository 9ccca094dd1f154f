import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/base/Button';
import { ChooserButton, type ChooserLook } from '@/components/base/Chooser';
import { Sheet } from '@/components/base/Sheet';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { readDate, type Reading } from '@/services/rules';

import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';

type Props = ChooserLook & {
  /** '' while there is none. */
  value: string;
  /** What the chooser says, where that is not the date. */
  shown?: string;
  /** Judges a date. By default, any that is not in the future will do. */
  read?(date: string): Reading<string>;
  onChange(date: string): void;
};

/** Asks for a date over the screen, and gives it once it is one that can be used. */
export function DateSheet({
  label,
  value,
  read,
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const today = useToday();
  const [picked, setPicked] = useState(value || today);
  const judge = read ?? ((date: string) => readDate(date, today));
  const reading = judge(picked);
  const error = reading.ok ? undefined : reading.message;

  function choose(date: string): void {
    if (!judge(date).ok) return setPicked(date);
    onClose();
    onChange(date);
  }

  const buttons = (
    <ButtonRow>
      <Button look="quiet" label="Today" onPress={() => choose(today)} />
      <Button label="Done" onPress={() => choose(picked)} />
    </ButtonRow>
  );
  return (
    <Sheet title={label} onClose={onClose} footer={buttons}>
      <FieldFrame label="Choose a date" error={error}>
        <DateInput
          asCalendar
          label="Choose a date"
          value={picked}
          today={today}
          error={error}
          onChange={setPicked}
        />
      </FieldFrame>
    </Sheet>
  );
}

/** A date as a small chooser, outside a form. */
export function DateChooser(props: Props): ReactElement {
  const { date } = useFigures();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ChooserButton
        {...props}
        shown={props.shown ?? (props.value ? date(props.value) : 'Choose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DateSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
