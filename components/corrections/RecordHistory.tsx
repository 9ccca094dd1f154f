import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import { useNotation } from '@/hooks/base/useNotation';
import { useCorrections } from '@/hooks/corrections/useCorrections';
import { space } from '@/theme';

import { CorrectionRow } from './CorrectionRow';

const SHOWN = 3;

/** When an entry or a holder was entered, and its latest corrections. */
export function RecordHistory({ record }: { record: { id: string; createdAt: string } }): ReactElement {
  const navigation = useNavigation();
  const notation = useNotation();
  const { count, countOf } = useFigures();
  const corrections = useCorrections(record.id);
  const none = 'None';
  const total = corrections?.length;

  return (
    <View style={styles.history}>
      <Surface>
        <Fact label="Entered" value={notation.moment(record.createdAt)} />
        {total === undefined ? (
          <Spinner label="Reading corrections…" />
        ) : (
          <Fact label="Corrections" value={total > 0 ? count(total) : none} />
        )}
      </Surface>
      {corrections?.slice(0, SHOWN).map((item) => (
        <CorrectionRow key={item.id} item={item} notation={notation} onScreenOf={record.id} />
      ))}
      {total !== undefined && total > SHOWN && (
        <Button
          look="quiet"
          label={`Show all ${countOf(total, 'correction')}`}
          onPress={() => navigation.dispatch(StackActions.push('Corrections', { recordId: record.id }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: space.small },
});
