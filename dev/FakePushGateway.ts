import type {
  LocalNotification,
  NotificationPermission,
  PushGateway,
} from '@/services/PushGateway';

/** Records in memory what a phone would show. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly sentMessages: { userId: string; title: string; body: string }[] = [];
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  /** The user's answer to the permission dialog. */
  permissionResponse: NotificationPermission = 'granted';
  launchPath: string | null = null;
  private readonly tapListeners = new Set<(path: string) => void>();

  constructor(public permission: NotificationPermission = 'undetermined') {}

  async register(token: string): Promise<void> {
    this.registeredTokens.push(token);
  }

  async send(userId: string, title: string, body: string): Promise<void> {
    this.sentMessages.push({ userId, title, body });
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledNotifications.set(notification.id, notification);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduledNotifications.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications.delete(id);
  }

  async clearNotifications(): Promise<void> {
    this.scheduledNotifications.clear();
  }

  consumeLaunchPath(): string | null {
    const path = this.launchPath;
    this.launchPath = null;
    return path;
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  simulateTap(path: string): void {
    this.tapListeners.forEach((listener) => listener(path));
  }
}
