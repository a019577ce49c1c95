import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './interactions';

/** Opens the date field labelled `label`, and picks the `YYYY-MM-DD` date in the system's picker. */
export function pickDate(label: string, date: string): Promise<void> {
  return pickValue(label, new Date(`${date}T00:00Z`));
}

/** Opens the time field labelled `label`, and picks the `HH:mm` time in the system's picker. */
export function pickTime(label: string, time: string): Promise<void> {
  return pickValue(label, new Date(`2000-01-01T${time}Z`));
}

async function pickValue(label: string, value: Date): Promise<void> {
  const buttonName = new RegExp(`^${label}: `);
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, value));
    await pressButton(buttonName);
  } else {
    await pressButton(buttonName);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, value);
    await pressButton('Done');
  }
}
