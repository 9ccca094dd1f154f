// What the ledger now gives, beside what was paid. It stands apart from the lines, which never change.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { useFigures } from '@/hooks/base/useFigures';
import type { Discrepancy } from '@/services/register';
import type { Distribution } from '@/services/rules';
import { corner, space, tones } from '@/theme';

type NoteProps = { title: string; text?: string; children?: ReactNode };

/** An amber note, beneath the row that it is about if there is one. */
export function DueNote({ title, text, children }: NoteProps): ReactElement {
  return (
    <View style={styles.pair}>
      {children}
      <View testID="due" accessible style={styles.note}>
        <AppText kind="label" color={tones.amber.ink}>
          {title}
        </AppText>
        {text && (
          <AppText kind="small" color={tones.amber.ink}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

type Props = {
  distribution: Distribution;
  discrepancy?: Discrepancy;
  /** Names the holder or the distribution, where there is no row to do so. */
  subject?: string;
  children?: ReactElement;
};

export function Due({ distribution, discrepancy, subject, children }: Props): ReactNode {
  const { minor, countOf } = useFigures();
  if (!discrepancy) return children;
  const { lines, shares, due, owed } = discrepancy;
  const nowDue = `${minor(due, distribution)} on ${countOf(shares, 'share')}`;
  if (lines.length === 0)
    return <DueNote title={`${subject}: no line was saved`} text={`Now due ${nowDue}`} />;

  const gap = minor(Math.abs(owed), distribution);
  const verdict = owed === 0 ? 'No difference' : `${owed > 0 ? 'Underpaid' : 'Overpaid'} by ${gap}`;
  const merged =
    lines.length > 1 ? `, against ${minor(due - owed, distribution)} paid to the merged records` : '';
  return (
    <DueNote title={verdict} text={`Now due ${nowDue}${merged}`}>
      {children}
    </DueNote>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.hair },
  note: {
    gap: space.hair,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corner.control,
    backgroundColor: tones.amber.tint,
  },
});
