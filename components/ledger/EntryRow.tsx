import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { Badge, type IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describePrice, holderLabel, KIND_LABELS, kindOf, type EntryKind } from '@/services/register';
import type { ShareTransaction } from '@/services/rules';
import { tones, type Tone } from '@/theme';

const LOOKS: Record<EntryKind, { tone: Tone; icon: IconName }> = {
  issue: { tone: 'green', icon: 'add' },
  transfer: { tone: 'blue', icon: 'swap-horizontal' },
  opening: { tone: 'grey', icon: 'flag-outline' },
  buyback: { tone: 'amber', icon: 'return-down-back' },
};

export const EntryBadge = ({ kind }: { kind: EntryKind }): ReactElement => <Badge {...LOOKS[kind]} />;

type Props = { entry: ShareTransaction; showsReference?: boolean; onPress(): void };

/** Titled by whoever gets the shares, or by whoever gives them up to the company. */
export function EntryRow({ entry, showsReference, onPress }: Props): ReactElement {
  const state = useRegisterState();
  const { count, date, marks } = useFigures();
  const { fromShareholderId: from, toShareholderId: to } = entry;
  const kind = kindOf(state, entry);
  const isTreasury = kind === 'opening' && !to;
  const rest = [from && to && `from ${holderLabel(state, from)}`, describePrice(entry, marks)];
  const what = (
    <>
      <Text style={{ color: tones[LOOKS[kind].tone].ink }}>{KIND_LABELS[kind]}</Text>
      {rest
        .filter(Boolean)
        .map((part) => ` ${part}`)
        .join('')}
    </>
  );
  return (
    <Row
      badge={<EntryBadge kind={kind} />}
      title={isTreasury ? 'Treasury' : holderLabel(state, (to ?? from)!)}
      lines={[what]}
      note={showsReference ? entry.reference : undefined}
      figure={count(entry.quantity)}
      caption={date(entry.date)}
      onPress={onPress}
    />
  );
}
