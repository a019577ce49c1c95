import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { configureApiClient } from '@/services/api/clientConfig';
import { launchPicker, mockUploads, setPickedPhotos } from '@/test/fakes/photoLibrary';
import { pressButton } from '@/test/interactions';
import { goOffline } from '@/test/network';
import { renderComponent } from '@/test/renderComponent';

import { PhotoField } from './PhotoField';

const onChange = jest.fn();
const onPendingChange = jest.fn();

function Composer() {
  const [value, setValue] = useState(['saved-key']);
  function handleChange(storageKeys: string[]) {
    onChange(storageKeys);
    setValue(storageKeys);
  }
  return (
    <PhotoField
      label="Photos"
      maxCount={3}
      value={value}
      onChange={handleChange}
      onPendingChange={onPendingChange}
    />
  );
}

beforeAll(configureApiClient);

beforeEach(() => {
  mockUploads();
  renderComponent(<Composer />);
});

test('uploaded photos follow the saved ones, in order', async () => {
  setPickedPhotos({ fileName: 'dock.jpg' }, { fileName: 'sauna.jpg' });

  await pressButton('Add photos');

  await waitFor(() =>
    expect(onChange).toHaveBeenLastCalledWith(['saved-key', 'upload-1', 'upload-2']),
  );
});

test('the picker is limited to the photos that still fit', async () => {
  await pressButton('Add photos');

  expect(launchPicker).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 2 }));
});

test('a saved photo can be removed', async () => {
  await pressButton('Remove photo 1');

  expect(onChange).toHaveBeenCalledWith([]);
});

test('a failed upload is pending until it is removed', async () => {
  await goOffline();
  setPickedPhotos({ fileName: 'dock.jpg' });
  await pressButton('Add photos');
  await screen.findByText('Needs connection');
  expect(onPendingChange).toHaveBeenLastCalledWith(true);

  await pressButton('Remove dock.jpg');

  expect(onPendingChange).toHaveBeenLastCalledWith(false);
});
