import type { ComponentProps, ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import {
  bareAmount,
  describePerShare,
  nameAndNumber,
  namesakesOf,
  payeeOf,
  type PayoutTerms,
} from '@/services/register';
import type { MinorUnit, PayoutLine } from '@/services/rules';

type Props = Partial<ComponentProps<typeof Row>> & { line: PayoutLine; unit: MinorUnit };

/** A line as its distribution shows it, saved or previewed. It has a number where the name is not enough. */
export function PayoutRow({ line, unit, lines = [], ...row }: Props): ReactElement {
  const { countOf, percent, marks } = useFigures();
  const namesakes = namesakesOf(useRegisterState().shareholders, line.nameAtTime);
  const isAmbiguous = namesakes.some(({ id }) => id !== line.shareholderId);
  return (
    <Row
      {...row}
      title={isAmbiguous ? nameAndNumber(payeeOf(line)) : line.nameAtTime}
      lines={[`${countOf(line.shares, 'share')} · ${percent(line.percentage)}`, ...lines]}
      figure={bareAmount(line.amountMinor, unit, marks)}
    />
  );
}

type TotalProps = { terms: PayoutTerms; isNarrowed?: boolean };

export function PayoutTotal({ terms, isNarrowed }: TotalProps): ReactElement {
  const { minor, marks } = useFigures();
  return (
    <Row
      title={isNarrowed ? 'Total of all lines' : 'Total'}
      lines={[`${describePerShare(terms, marks)} a share`]}
      figure={minor(terms.poolMinor, terms)}
    />
  );
}
