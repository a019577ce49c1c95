import { View, type ViewProps } from 'react-native';

function FakeDateTimePicker(props: ViewProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** Under the Android preset, the real package throws at import for lack of its native modules. */
export const fakeDateTimePickerModule = {
  __esModule: true,
  default: FakeDateTimePicker,
  DateTimePickerAndroid: { open: jest.fn() },
};
