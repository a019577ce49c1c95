import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { renderComponent } from '@/test/renderComponent';

import { showToast, ToastHost } from './Toast';

test('a toast is removed after four seconds', async () => {
  renderComponent(<ToastHost />);
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a second toast restarts the timeout', async () => {
  renderComponent(<ToastHost />);
  act(() => showToast('Saved'));
  await advanceTime(3000);

  act(() => showToast('Deleted'));
  await advanceTime(3000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
