import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Tappable } from '@/components/base/Tappable';
import { useRegisterState } from '@/contexts/RegisterContext';
import { announce, showSuccess } from '@/contexts/Toast';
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
      actions.pay(account, { date: today() }, open.view.isUnpaidOnly ? showSuccess : announce);
    else if (isPaid && last?.kind === 'paid') actions.undo(last.settlement, [account]);
    else show();
  }
  const control = (
    <Tappable
      role="checkbox"
      aria-checked={isPaid}
      aria-label={`Paid: ${nameAndNumber(holder)}`}
      onPress={tick}
      style={styles.tick}
    >
      <Icon
        name={isPaid ? 'checkmark-circle' : owed > 0 ? 'ellipse-outline' : 'remove-circle-outline'}
        color={isPaid ? tones.green.ink : palette.fieldEdge}
      />
    </Tappable>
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

const styles = StyleSheet.create({
  tick: { alignItems: 'center' },
});
