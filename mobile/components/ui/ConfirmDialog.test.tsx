import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton } from '@/test/interactions';
import { renderComponent } from '@/test/renderComponent';

import { ConfirmDialog } from './ConfirmDialog';

function renderDialog(onConfirm: () => Promise<void>) {
  const onClose = jest.fn();
  renderComponent(
    <ConfirmDialog
      isOpen
      title="Delete album?"
      message="Its photos are deleted."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  return { onClose };
}

test('the dialog closes when the action resolves', async () => {
  const { onClose } = renderDialog(() => Promise.resolve());

  await pressButton('Delete');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the dialog stays open and shows the error when the action rejects', async () => {
  const { onClose } = renderDialog(() => Promise.reject(new AxiosError('Network Error')));

  await pressButton('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  expect(onClose).not.toHaveBeenCalled();
});

test('the Android back button closes the dialog without confirming', () => {
  const onConfirm = jest.fn();
  const { onClose } = renderDialog(onConfirm);

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('the dialog cannot be closed while the action is pending', async () => {
  const { onClose } = renderDialog(() => new Promise(() => {}));
  await pressButton('Delete');

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});
