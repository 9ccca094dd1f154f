import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/base/AppText';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useCorrections } from '@/hooks/corrections/useCorrections';
import { countOf, describeBatchKind } from '@/services/register';
import { space } from '@/theme';

type Props = { record: { id: string; createdAt: string; batchId?: string } };

/** When and how a transaction or a holder was entered, and whether it has been corrected since. */
export function RecordOrigin({ record: { id, createdAt, batchId } }: Props): ReactElement {
  const state = useRegisterState();
  const { moment, marks } = useFigures();
  const { length } = useCorrections(id);
  return (
    <Caption style={styles.words}>
      {[
        `Entered ${moment(createdAt)}.`,
        batchId && describeBatchKind(state, batchId, marks),
        length > 0 && `It has ${countOf(length, 'correction', marks)}: see the ⋯ menu.`,
      ]
        .filter(Boolean)
        .join(' ')}
    </Caption>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.tight },
});
