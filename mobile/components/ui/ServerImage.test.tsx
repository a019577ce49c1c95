import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { apiUrl } from '@/services/api/apiUrl';
import { startSession } from '@/stores/session';
import { renderComponent } from '@/test/renderComponent';

import { ServerImage } from './ServerImage';
import { Text } from './Text';

function getImage() {
  return screen.UNSAFE_getByType(Image);
}

beforeEach(() => startSession({ token: 'secret-token', userId: 'user-1' }));

test('the session token is sent in a header, not in the URL', () => {
  renderComponent(<ServerImage path="/media/key-1" />);

  expect(getImage().props.source).toEqual({
    uri: `${apiUrl}/media/key-1`,
    headers: { Authorization: 'Bearer secret-token' },
  });
});

test.each(['https://other.example/a.jpg', '//other.example/a.jpg', '@other.example/a.jpg'])(
  'the path %s stays on our server',
  (path) => {
    renderComponent(<ServerImage path={path} />);

    expect(new URL(getImage().props.source.uri).origin).toBe(apiUrl);
  },
);

test('a failed image shows its fallback until the connection returns', () => {
  onlineManager.setOnline(false);
  renderComponent(<ServerImage path="/media/key-1" fallback={<Text>Unavailable</Text>} />);
  fireEvent(getImage(), 'error');
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));

  expect(screen.queryByText('Unavailable')).not.toBeOnTheScreen();
});
