import type { ReactElement } from 'react';

import { Heading } from '@/components/base/Heading';
import { Segments } from '@/components/base/Segments';
import { useFigures } from '@/hooks/base/useFigures';
import { bareAmount, fullAmount, type Account, type PaidAmounts } from '@/services/register';
import { sumOf, type MinorUnit } from '@/services/rules';

type Props = {
  accounts: readonly Account[];
  unit: MinorUnit;
  value?: PaidAmounts;
  onChange(amounts: PaidAmounts): void;
};

/** After a correction, only the user knows which amounts went out. Neither is chosen at first. */
export function AmountsChoice({ accounts, unit, value, onChange }: Props): ReactElement {
  const { marks } = useFigures();
  const option = (amounts: PaidAmounts, words: string): { value: PaidAmounts; label: string } => {
    const total = sumOf(accounts, (account) => fullAmount(account, 'paid', amounts));
    return { value: amounts, label: `${words}: ${bareAmount(total, unit, marks)}` };
  };
  const question = accounts.length > 1 ? 'Which amounts went out?' : 'Which amount went out?';
  return (
    <>
      <Heading text={question} />
      <Segments
        label={question}
        options={[option('saved', 'As saved'), option('due', 'Now due')]}
        value={value as PaidAmounts}
        onChange={onChange}
      />
    </>
  );
}
