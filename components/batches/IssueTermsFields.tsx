import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Card';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { useFigures } from '@/hooks/base/useFigures';
import type { IssueToAllForm } from '@/hooks/batches/useIssueToAllForm';

export function IssueTermsFields({
  form,
  currency,
}: Pick<IssueToAllForm, 'form' | 'currency'>): ReactElement {
  const { countOf, money } = useFigures();
  const { field, understood } = form;
  const [newShares, perHeld, price] = [understood('newShares'), understood('perHeld'), understood('price')];
  return (
    <Surface>
      <FieldPair>
        <TextField
          label="New shares"
          kind="count"
          autoFocus
          hint={newShares ? countOf(newShares, 'new share') : 'Such as 1'}
          field={field('newShares')}
          next={field('perHeld')}
        />
        <TextField
          label="For every"
          kind="count"
          hint={perHeld ? `${countOf(perHeld, 'share')} held` : 'Such as 5 held'}
          field={field('perHeld')}
        />
      </FieldPair>
      <FieldPair>
        <DateField label="Record date" hint="Holdings on that day" field={field('recordDate')} />
        <DateField label="Issue date" optional hint="If it is later" field={field('issueDate')} />
      </FieldPair>
      <FieldPair>
        <TextField
          label="Price"
          optional
          kind="amount"
          hint={price ? `${money(price.amount, price.currency)} per share` : `Per share, in ${currency}`}
          field={field('price')}
          next={field('reference')}
        />
        <TextField label="Reference" optional kind="phrase" field={field('reference')} />
      </FieldPair>
    </Surface>
  );
}
