import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildProperty } from '@/test/builders/property';
import { advanceTime } from '@/test/clock';
import { FakeWebSocket } from '@/test/fakes/FakeWebSocket';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline, goOnline } from '@/test/network';
import { emitRealtimeEvent, getSocket } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

async function failReconnection() {
  await act(async () => getSocket().close());
  await advanceTime(500);
  await act(async () => getSocket().close());
}

beforeEach(async () => {
  await renderApp('/properties');
  await screen.findByText('Lake House');
  mockApi('listProperties', { items: [buildProperty({ name: 'Ski Cabin' })] });
});

test('the socket carries the session token', () => {
  expect(getSocket().url).toBe('wss://kinstay.test/ws?token=test-token');
});

test('an event refetches the queries that it makes stale', async () => {
  await emitRealtimeEvent('property.updated');

  expect(await screen.findByText('Ski Cabin')).toBeOnTheScreen();
});

test('an event of an unknown type refetches nothing', async () => {
  getSocket().emit('message', JSON.stringify({ type: 'future.event', groupId: 'group-1' }));
  await advanceTime(1000);

  expect(screen.getByText('Lake House')).toBeOnTheScreen();
});

test('a reconnection fetches what was missed', async () => {
  getSocket().close();
  await advanceTime(500);

  getSocket().emit('open');

  expect(await screen.findByText('Ski Cabin')).toBeOnTheScreen();
});

test('the delay doubles after a failed attempt', async () => {
  await failReconnection();

  await advanceTime(999);
  expect(FakeWebSocket.instances.size).toBe(0);
  await advanceTime(1);
  expect(FakeWebSocket.instances.size).toBe(1);
});

test('a single disconnection shows no notice', async () => {
  await act(async () => getSocket().close());

  expect(screen.queryByText(/Reconnecting/)).not.toBeOnTheScreen();
});

test('a failed reconnection shows a notice until the socket opens', async () => {
  await failReconnection();
  expect(screen.getByText(/Reconnecting/)).toBeOnTheScreen();

  await advanceTime(1000);
  await act(async () => getSocket().emit('open'));

  expect(screen.queryByText(/Reconnecting/)).not.toBeOnTheScreen();
});

test('the socket closes offline and reopens as soon as the device is online', async () => {
  await goOffline();
  expect(FakeWebSocket.instances.size).toBe(0);

  await goOnline();
  expect(FakeWebSocket.instances.size).toBe(1);
});

test('returning to the foreground reconnects and fetches what was missed', async () => {
  await act(async () => focusManager.setFocused(false));
  expect(FakeWebSocket.instances.size).toBe(0);

  await act(async () => focusManager.setFocused(true));
  getSocket().emit('open');

  expect(await screen.findByText('Ski Cabin')).toBeOnTheScreen();
});

test('a socket closed by a revoked session signs out and stays closed', async () => {
  mockApiError('listGroups', 401, { code: 'unauthenticated', message: 'Please sign in again.' });

  getSocket().close();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(FakeWebSocket.instances.size).toBe(0);
});

test('a socket that opens after the app went to the background is closed again', async () => {
  const socket = getSocket();
  const close = jest.spyOn(socket, 'close').mockImplementationOnce(() => {});
  await act(async () => focusManager.setFocused(false));

  socket.emit('open');

  expect(close).toHaveBeenCalledTimes(2);
});
