import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '../../src/device/NotificationScheduler';

const MAX_PENDING_COUNT = 64;

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's response to the permission prompt. */
  permissionResponse: 'granted' | 'denied' = 'granted';
  /** Makes `schedule` reject. */
  scheduleError: Error | null = null;
  scheduled: NotificationRequest[] = [];
  delivered: NotificationRequest[] = [];
  private readonly tapListeners = new Set<(url: string) => void>();
  private launchUrl: string | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async getScheduled(): Promise<NotificationRequest[]> {
    return [...this.scheduled];
  }

  async schedule(request: NotificationRequest): Promise<void> {
    if (this.scheduleError) throw this.scheduleError;
    const otherRequests = this.scheduled.filter(({ id }) => id !== request.id);
    // As on iOS, requests past the limit are discarded without an error.
    this.scheduled = [...otherRequests, request].slice(-MAX_PENDING_COUNT);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((request) => request.id !== id);
  }

  async dismissDelivered(): Promise<void> {
    this.delivered = [];
  }

  subscribeToTaps(listener: (url: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchUrl !== null) listener(this.launchUrl);
    this.launchUrl = null;
    return () => this.tapListeners.delete(listener);
  }

  /** Before any subscription, this is the tap that launches the app. */
  tapNotification(url: string): void {
    if (this.tapListeners.size === 0) this.launchUrl = url;
    for (const listener of this.tapListeners) listener(url);
  }
}
