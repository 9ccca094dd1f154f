import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Toolbar } from '@/components/base/Page';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldPair } from '@/components/form/FieldPair';

type Props = {
  picked: string;
  /** The date whose holdings are shown, unless they are today's. */
  pastDate?: string;
  today: string;
  error?: string;
  onChange(date?: string): void;
};

/** Stays above the list, so that old holdings are never seen without their date. */
export function DateBar({ picked, pastDate, today, error, onChange }: Props): ReactElement {
  return (
    <Toolbar>
      <FieldFrame label={pastDate ? `As at the close of ${pastDate}` : 'As at today'} error={error}>
        <FieldPair>
          <DateInput label="Register date" value={picked} today={today} error={error} onChange={onChange} />
          <Button look="quiet" label="Back to today" onPress={() => onChange()} />
        </FieldPair>
      </FieldFrame>
    </Toolbar>
  );
}
