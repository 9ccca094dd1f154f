import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { localDate, momentOn } from '@/hooks/base/phoneZone';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { LIMITS } from '@/services/rules';
import { palette, size } from '@/theme';

import { ChoiceBox } from './ChoiceField';

/** Dates are YYYY-MM-DD, and the value is '' while there is none. */
export type DateInputProps = {
  label: string;
  value: string;
  allowsFuture?: boolean;
  /** On iOS, shows the whole month at once. */
  asCalendar?: boolean;
  error?: string;
  onChange(date: string): void;
};

type PickerProps = Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'> & {
  mode: 'date';
};

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, allowsFuture, asCalendar, error, onChange } = props;
  const today = useToday();
  const { date } = useFigures();
  const picker = (): PickerProps => ({
    mode: 'date',
    value: momentOn(value || today, 'noon'),
    // Without a minimum, Android stops at 1970. iOS takes the maximum as an instant.
    minimumDate: momentOn(LIMITS.earliestDate, 'start'),
    // A stored date can be ahead of today after a flight west, and must not be pulled back.
    maximumDate: allowsFuture ? undefined : momentOn(value > today ? value : today, 'end'),
    onValueChange: (_event, picked) => onChange(localDate(picked)),
  });

  const box = (onPress: () => void): ReactElement => (
    <ChoiceBox
      label={label}
      shown={value ? date(value) : undefined}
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
    // The native view sizes itself, and would overflow a height of its own.
    <View style={styles.wrapper}>
      <DateTimePicker
        {...picker()}
        accessibilityLabel={label}
        display={asCalendar ? 'inline' : 'compact'}
        themeVariant="light"
        accentColor={palette.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { minHeight: size.touch, alignItems: 'flex-start', justifyContent: 'center' },
});
