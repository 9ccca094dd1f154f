import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, type IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useRegisterState } from '@/contexts/RegisterContext';
import {
  correctionsByPaste,
  countOf,
  describeCorrection,
  undoneIn,
  type Notation,
} from '@/services/register';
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

type Props = { item: Correction; notation: Notation };

export function CorrectionRow({ item, notation }: Props): ReactElement {
  const navigation = useNavigation();
  const state = useRegisterState();
  const { title, subject, lines } = describeCorrection(item, state, notation);
  return (
    <Row
      badge={<Badge {...lookOf(item)} />}
      title={title}
      lines={[
        subject,
        ...lines,
        notation.moment(item.at),
        undoneIn(state.corrections).has(item.id) && 'Put back since',
      ]}
      note={item.reason && `Reason: ${item.reason}`}
      onPress={() => navigation.dispatch(StackActions.push('CorrectionDetail', { id: item.id }))}
    />
  );
}

/** Stands for all that the paste of this item changed. */
export function PasteRow({ item: { pasteId, at }, notation }: Props): ReactElement {
  const navigation = useNavigation();
  const items = correctionsByPaste(useRegisterState().corrections).get(pasteId!)!;
  const holders = items.filter(({ kind }) => kind === 'holder-edited').length;
  return (
    <Row
      badge={<Badge tone="blue" icon="clipboard-outline" />}
      title="Updated from a pasted list"
      lines={[
        holders > 0 && countOf(holders, 'shareholder', notation.marks),
        items.length > holders &&
          countOf(items.length - holders, holders > 0 ? 'other change' : 'change', notation.marks),
        notation.moment(at),
      ]}
      onPress={() => navigation.dispatch(StackActions.push('Corrections', { pasteId }))}
    />
  );
}
