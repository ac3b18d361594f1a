export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** Scheduling an `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  deliverAt: number;
  /** The deep-link path that a tap opens. */
  path: string;
}

export interface PushGateway {
  /** Remote push: registers this device's push token. */
  register(token: string): Promise<void>;
  /** Remote push: sends a message to a user's devices. */
  send(userId: string, title: string, body: string): Promise<void>;

  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  clearNotifications(): Promise<void>;
  /** Returns, once, the path of the notification whose tap launched the app. */
  consumeLaunchPath(): string | null;
  /** Returns a function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
