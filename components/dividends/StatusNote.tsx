// What is owed, beside what was saved. It stands apart from the lines, which never change.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { useFigures } from '@/hooks/base/useFigures';
import { describeOwed, describePaid, isPayable, type PayoutStatus } from '@/services/register';
import type { Distribution } from '@/services/rules';
import { corner, space, tones, type Tone } from '@/theme';

type NoteProps = { tone?: Tone; title?: string; text?: string; children: ReactNode };

/** A note beneath the row that it is about. */
export function RowNote({ tone = 'amber', title, text, children }: NoteProps): ReactNode {
  const { ink, tint } = tones[tone];
  return (
    <View style={styles.pair}>
      {children}
      {!!(title || text) && (
        <View testID="due" accessible style={[styles.note, { backgroundColor: tint }]}>
          {!!title && (
            <AppText kind="label" color={ink}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText kind="small" color={ink}>
              {text}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

type Props = { distribution: Distribution; status?: PayoutStatus; today: string; children: ReactNode };

export function StatusNote({ distribution, status, today, children }: Props): ReactNode {
  const { marks, minor, countOf } = useFigures();
  if (!status) return children;
  const { owed, due, shares } = status;
  if (isPayable(distribution, today)) {
    return (
      <RowNote text={`Should be ${minor(due, distribution)}, on ${countOf(shares, 'share')}.`}>
        {children}
      </RowNote>
    );
  }
  return (
    <RowNote
      tone={owed === 0 ? 'grey' : 'amber'}
      title={describeOwed(owed, distribution, marks)}
      text={describePaid(status, distribution, marks)}
    >
      {children}
    </RowNote>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.hair },
  note: {
    gap: space.hair,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corner.control,
  },
});
