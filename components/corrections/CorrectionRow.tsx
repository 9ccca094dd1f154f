import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import { describeCorrection, subjectOf, undoneIn, type Notation } from '@/services/register';
import type { Correction } from '@/services/rules';
import type { Tone } from '@/theme';

type Look = { tone: Tone; icon: IconName };

const EDITED: Look = { tone: 'blue', icon: 'pencil' };
const DELETED: Look = { tone: 'red', icon: 'trash-outline' };
const LOOKS: Partial<Record<string, Look>> = {
  moved: { tone: 'blue', icon: 'swap-vertical' },
  deleted: DELETED,
  removed: DELETED,
  restored: { tone: 'green', icon: 'arrow-undo' },
  merged: { tone: 'blue', icon: 'git-merge' },
  lost: { tone: 'amber', icon: 'warning-outline' },
};

/** An item's kind ends in what was done, as `entry-deleted` does. */
const lookOf = ({ kind, undoes }: Correction): Look =>
  LOOKS[undoes ? 'restored' : kind.split('-')[1]] ?? EDITED;

type Props = {
  item: Correction;
  notation: Notation;
  /** The record whose screen this is on, which then need not be named. */
  onScreenOf?: string;
};

export function CorrectionRow({ item, notation, onScreenOf }: Props): ReactElement {
  const navigation = useNavigation();
  const state = useRegisterState();
  const { title, subject, lines } = describeCorrection(item, state, notation);
  const isOwn = onScreenOf !== undefined && item.kind !== 'holders-merged' && subjectOf(item) === onScreenOf;
  return (
    <Row
      badge={<Badge {...lookOf(item)} />}
      title={title}
      lines={[
        !isOwn && subject,
        ...lines,
        notation.moment(item.at),
        undoneIn(state.corrections).has(item.id) && 'Put back since',
      ]}
      note={item.reason && `Reason: ${item.reason}`}
      onPress={() => navigation.dispatch(StackActions.push('CorrectionDetail', { id: item.id }))}
    />
  );
}
