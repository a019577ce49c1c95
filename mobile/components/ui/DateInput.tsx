import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';
import { parseAsUtc } from '@/utils/dates';
import { formatDate, formatTime } from '@/utils/formatDate';
import { joinDateTime, splitDateTime } from '@/utils/localDateTime';

import { Button } from './Button';
import type { DateInputProps } from './DateInputProps';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

/** The picker takes a whole `Date` even when it shows only the time. */
const TIME_PICKER_DATE = '2000-01-01';

/** Opens the system's picker: a dialog on Android, and a calendar or wheel in a sheet on iOS. */
export function DateInput({ label, error, mode, value, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDate = mode === 'date';
  const dateTime = isDate ? value : joinDateTime(TIME_PICKER_DATE, value);

  // In UTC, the device's time zone and its DST gaps cannot shift the value.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: parseAsUtc(dateTime),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(splitDateTime(date.toISOString())[mode]),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        error={error}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={isDate ? formatDate(dateTime, { withYear: true }) : formatTime(dateTime)}
        onPress={openPicker}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
      >
        <DateTimePicker
          {...pickerProps}
          display={isDate ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={colors.primary}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
