import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';

import type { DateFieldProps } from '@/components/ui/DateField.types';
import { FieldFrame, PickerField } from '@/components/ui/FieldFrame';
import { colors } from '@/constants/theme';
import { formatClock, formatDay } from '@/i18n/formats';

export function DateField({ mode = 'date', value, min, onChange, ...notes }: DateFieldProps) {
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: dayjs(isDate ? value : `2000-01-01T${value}`).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(dayjs(picked).format(isDate ? 'YYYY-MM-DD' : 'HH:mm')),
  };
  if (Platform.OS === 'android') {
    const shown = isDate ? formatDay(value) : formatClock(value);
    return (
      <PickerField
        {...notes}
        value={shown}
        placeholder={shown}
        icon={isDate ? 'calendar' : 'clock'}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <FieldFrame {...notes}>
      <DateTimePicker
        {...picker}
        aria-label={notes.label}
        display="compact"
        accentColor={colors.brand}
        style={styles.compact}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
