import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { localTime, momentOn } from '@/hooks/base/phoneZone';
import { LIMITS } from '@/services/rules';
import { palette, size } from '@/theme';

import { ChoiceBox } from './ChoiceBox';

/** Dates are YYYY-MM-DD, and the value is '' while there is none. */
export type DateInputProps = {
  label: string;
  value: string;
  today: string;
  allowsFuture?: boolean;
  error?: string;
  onChange(date: string): void;
};

type PickerProps = Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'> & {
  mode: 'date';
};

export function DateInput({
  label,
  value,
  today,
  allowsFuture,
  error,
  onChange,
}: DateInputProps): ReactElement {
  const picker = (): PickerProps => ({
    mode: 'date',
    value: momentOn(value || today, 'noon'),
    // Without a minimum, Android stops at 1970. iOS takes the maximum as an instant.
    minimumDate: momentOn(LIMITS.earliestDate, 'start'),
    // A stored date can be ahead of today after a flight west, and must not be pulled back.
    maximumDate: allowsFuture ? undefined : momentOn(value > today ? value : today, 'end'),
    onValueChange: (_event, picked) => onChange(localTime(picked).date),
  });

  const box = (onPress: () => void): ReactElement => (
    <ChoiceBox
      label={label}
      shown={value || undefined}
      error={error}
      icon="calendar-outline"
      onPress={onPress}
    />
  );

  // Android's component would open again whenever its handler changed.
  if (Platform.OS === 'android') return box(() => DateTimePickerAndroid.open(picker()));
  // The iOS picker always shows some date.
  if (value === '') return box(() => onChange(today));
  return (
    <DateTimePicker
      {...picker()}
      accessibilityLabel={label}
      display="compact"
      themeVariant="light"
      accentColor={palette.accent}
      style={styles.compact}
    />
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: size.touch },
});
