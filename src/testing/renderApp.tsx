/** Renders the whole app against a mock API, a fake socket and Jest's fake timers. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import { NativeDatePicker } from '@/components/profile/NativeDatePicker';
import type { NotificationPermission } from '@/services/PushGateway';
import type { ServerEvent } from '@/services/RealtimeClient';
import { useClockOffsetStore, useClockStore } from '@/stores/clock';
import { useDraftStore } from '@/stores/drafts';
import { useLessonProgressStore } from '@/stores/lessonProgress';
import { usePreferencesStore } from '@/stores/preferences';
import { useSeenResultsStore } from '@/stores/seenResults';
import { type Session, useSessionStore } from '@/stores/session';

import { NOW, USER_ID } from './builders/trading';
import { FakeWebSocket } from './FakeWebSocket';
import { resetMockApi } from './mockApi';
import { FakePushGateway } from '../../dev/FakePushGateway';

export const SESSION: Session = { token: 'token-1', userId: USER_ID, hasProfile: true };

// A response causes a render, which can send the next request.
const UPDATE_ROUND_COUNT = 5;

interface RenderOptions {
  /** A deep-link path. */
  path?: string;
  session?: Session | null;
  notificationPermission?: NotificationPermission;
  isOnline?: boolean;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetMockApi();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useLessonProgressStore.setState(useLessonProgressStore.getInitialState());
  useSeenResultsStore.setState(useSeenResultsStore.getInitialState());
  useDraftStore.setState({}, true);
  useClockOffsetStore.setState({ offsetMs: 0 });
  useClockStore.setState({ now: Date.now() });
  await AsyncStorage.clear();
});

export async function renderApp({
  path,
  session = SESSION,
  notificationPermission = 'granted',
  isOnline = true,
}: RenderOptions = {}): Promise<{ pushGateway: FakePushGateway }> {
  const pushGateway = new FakePushGateway(notificationPermission);
  pushGateway.launchPath = path ?? '';
  FakeWebSocket.install();
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(true);
  useSessionStore.setState({ session });

  render(
    <App
      services={{
        apiUrl: 'https://api.example.com',
        tokenStorage: AsyncStorage,
        pushGateway,
        DatePicker: NativeDatePicker,
      }}
    />,
  );
  await flushUpdates();
  if (FakeWebSocket.instances.length > 0) await acceptSocket();
  return { pushGateway };
}

/** Quits the app once it has persisted its cache, and starts it again. */
export async function restartApp(options?: RenderOptions): ReturnType<typeof renderApp> {
  await advanceTime(2000);
  screen.unmount();
  return renderApp(options);
}

/** Runs `action`, then lets pending responses arrive and render. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => action?.());
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function advanceTime(durationMs: number): Promise<void> {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function acceptSocket(): Promise<void> {
  return flushUpdates(() => FakeWebSocket.getLatest().acceptConnection());
}

export function emitServerEvent(event: ServerEvent): Promise<void> {
  return flushUpdates(() => FakeWebSocket.getLatest().emitEvent(event));
}

export function setOnline(isOnline: boolean): Promise<void> {
  return flushUpdates(() => onlineManager.setOnline(isOnline));
}

export function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  return flushUpdates(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** React Navigation gives a bottom tab a different role on each platform. */
export function openTab(name: string): Promise<void> {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export function typeText(label: string, text: string): Promise<void> {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
