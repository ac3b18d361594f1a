import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { RealtimeClient } from './RealtimeClient';

function startClient() {
  jest.useFakeTimers();
  FakeWebSocket.install();
  const callbacks = { onStatusChange: jest.fn(), onUnauthorized: jest.fn() };
  const client = new RealtimeClient({
    apiUrl: 'https://api.example.com',
    getToken: () => 'token-1',
    ...callbacks,
  });
  client.start();
  return { client, ...callbacks };
}

function measureRetryDelaySeconds() {
  const droppedAt = Date.now();
  FakeWebSocket.getLatest().dropConnection();
  jest.advanceTimersToNextTimer();
  return (Date.now() - droppedAt) / 1000;
}

test('sends the token in the first message and not in the URL', () => {
  startClient();
  const socket = FakeWebSocket.getLatest();

  socket.acceptConnection();

  expect(socket.url).toBe('wss://api.example.com/ws');
  expect(socket.sentMessages[0]).toEqual({ type: 'authenticate', token: 'token-1' });
});

test('doubles the retry delay from 1 to 30 seconds', () => {
  startClient();

  expect(Array.from({ length: 7 }, measureRetryDelaySeconds)).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('resets the retry delay after a connection succeeds', () => {
  startClient();
  measureRetryDelaySeconds();

  FakeWebSocket.getLatest().acceptConnection();

  expect(measureRetryDelaySeconds()).toBe(1);
});

test('subscribes again after reconnecting', () => {
  startClient().client.subscribeToPairs(['USD/JPY']);
  measureRetryDelaySeconds();

  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest().sentMessages[1]).toEqual({
    type: 'subscribe',
    pairs: ['USD/JPY'],
  });
});

test('treats a silent socket as dropped', () => {
  const { onStatusChange } = startClient();
  FakeWebSocket.getLatest().acceptConnection();

  jest.advanceTimersByTime(45_000);

  expect(onStatusChange).toHaveBeenLastCalledWith('disconnected');
});

test('reports a rejected token', () => {
  const { onUnauthorized } = startClient();

  FakeWebSocket.getLatest().dropConnection(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('stays closed after stop', () => {
  startClient().client.stop();

  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true]);
});
