import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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

type Props = { item: Correction; notation: Notation };

export function CorrectionRow({ item, notation }: Props): ReactElement {
  const navigation = useNavigation();
  const state = useRegisterState();
  const { title, subject, lines } = describeCorrection(item, state, notation);
  return (
    <Row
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
