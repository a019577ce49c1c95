import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { darkColors } from '@/theme/colors';

test('the theme follows the device by default', async () => {
  await renderApp('/settings');

  expect(await screen.findByRole('radio', { name: 'Same as this device' })).toBeChecked();
});

test('a selected theme is stored on the device', async () => {
  await renderApp('/settings');

  await pressControl('radio', 'Dark');

  expect(await AsyncStorage.getItem('kinstay.preferences')).toContain('"themeMode":"dark"');
});

test('the toggle in the top bar applies the dark theme', async () => {
  await renderApp('/more');

  await pressButton('Switch to dark theme');

  expect(screen.getByText('Members')).toHaveStyle({ color: darkColors.text });
});
