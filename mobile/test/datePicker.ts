import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './interactions';

type PickerProps = Pick<AndroidNativeProps, 'timeZoneName' | 'onValueChange'>;

/** Opens the date field labelled `label`, and picks the `YYYY-MM-DD` date in the system's picker. */
export function pickDate(label: string, date: string): Promise<void> {
  return pickValue(label, `${date}T00:00`);
}

/** Opens the time field labelled `label`, and picks the `HH:mm` time in the system's picker. */
export function pickTime(label: string, time: string): Promise<void> {
  return pickValue(label, `2000-01-01T${time}`);
}

async function pickValue(label: string, localDateTime: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  if (Platform.OS === 'android') {
    const props = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    if (!props) throw new Error(`The field "${label}" did not call DateTimePickerAndroid.open`);
    await reportValue(props, localDateTime);
  } else {
    await reportValue(screen.getByTestId('date-time-picker').props, localDateTime);
    await pressButton('Done');
  }
}

/** Like the system's picker, this reads the value in the device's zone unless it is told UTC. */
async function reportValue({ timeZoneName, onValueChange }: PickerProps, localDateTime: string) {
  const date = new Date(timeZoneName === 'UTC' ? `${localDateTime}Z` : localDateTime);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await act(async () => onValueChange?.(event, date));
}
