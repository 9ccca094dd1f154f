import type { ReactElement } from 'react';

import { Checkbox } from '@/components/base/Button';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import type { AccountActions } from '@/hooks/dividends/useAccountActions';
import type { OpenDividend } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import {
  bareAmount,
  holderLabel,
  nameAndNumber,
  needsChoice,
  payeeById,
  payeeOf,
  statusOfAccount,
  type Account,
} from '@/services/register';
import type { PayoutLine } from '@/services/rules';
import { palette, tones } from '@/theme';

import { PayoutRow } from './PayoutRow';

const PAID = { name: 'checkmark-circle', color: tones.green.ink } as const;
const UNPAID = { name: 'ellipse-outline', color: palette.fieldEdge } as const;
const NOTHING_TO_PAY = { ...UNPAID, name: 'remove-circle-outline' } as const;

type Props = TabProps & { open: OpenDividend; account: Account; line?: PayoutLine; actions: AccountActions };

/** A saved line, or a holder whom the dividend left out, with its tick and what is open on it. */
export function AccountRow({ open, account, line, actions, navigation }: Props): ReactElement {
  const state = useRegisterState();
  const { marks, countOf } = useFigures();
  const { distribution, dues } = open.review;
  const { shareholderId, lines, shares, due, owed } = account;
  const holder = payeeById(state, shareholderId);
  const last = account.items.at(-1);
  const isPaid = owed <= 0 && account.paid > 0;

  function show(): void {
    const among = open.shown.map((each) => each.shareholderId);
    navigation.navigate('Payout', { distributionId: distribution.id, shareholderId, among });
  }
  // Anything but a plain payment, or its undoing, needs the whole account in view.
  function tick(): void {
    if (owed > 0 && !needsChoice(account))
      actions.pay(account, { date: today() }, open.view.isUnpaidOnly ? () => {} : undefined);
    else if (isPaid && last?.kind === 'paid') actions.undo(last.settlement, [account]);
    else show();
  }
  const look = isPaid ? PAID : owed > 0 ? UNPAID : NOTHING_TO_PAY;
  const control = (
    <Checkbox label={`Paid: ${nameAndNumber(holder)}`} checked={isPaid} look={look} onPress={tick} />
  );

  // A holder with several lines has their account beside the first alone.
  if (line && line !== lines[0]) {
    const merged = [`Merged, and counted with ${nameAndNumber(payeeOf(lines[0]))}`];
    return <PayoutRow line={line} unit={distribution} lines={merged} control={control} onPress={show} />;
  }
  const { text, isOpen } = statusOfAccount(account, marks);
  const row = {
    control,
    lines: [
      dues.has(shareholderId) &&
        `Now due ${bareAmount(due, distribution, marks)} on ${countOf(shares, 'share')}`,
    ],
    caption: owed > 0 && owed === line?.amountMinor && !last ? undefined : text,
    captionTone: isOpen ? ('amber' as const) : undefined,
    onPress: show,
  };
  return line ? (
    <PayoutRow {...row} line={line} unit={distribution} />
  ) : (
    <Row {...row} title={holderLabel(state, shareholderId)} lines={['Had no line', ...row.lines]} />
  );
}
