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
const LOOKS: Record<Correction['kind'], Look> = {
  'entry-edited': EDITED,
  'entry-moved': { tone: 'blue', icon: 'swap-vertical' },
  'entry-deleted': DELETED,
  'entry-restored': { tone: 'green', icon: 'arrow-undo' },
  'holder-edited': EDITED,
  'holder-deleted': DELETED,
  'holders-merged': { tone: 'blue', icon: 'git-merge' },
  'capital-edited': EDITED,
  'distribution-edited': EDITED,
  'distribution-redeclared': EDITED,
  'settlement-removed': DELETED,
  'ledger-mended': { tone: 'green', icon: 'checkmark' },
  'distribution-deleted': DELETED,
  'batch-removed': DELETED,
  'records-lost': { tone: 'amber', icon: 'warning-outline' },
};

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
      badge={<Badge {...LOOKS[item.kind]} />}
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
