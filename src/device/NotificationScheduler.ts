import type { CalendarDate } from '../models/dates';

/** `denied` means that only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Times are local wall-clock times. `weekday` is numbered as by `Date.getDay`: Sunday is 0. */
export type NotificationTrigger =
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'date'; date: CalendarDate; hour: number; minute: number };

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  trigger: NotificationTrigger;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduled(): Promise<NotificationRequest[]>;
  /** Replaces a pending request with the same `id`. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications from the lock screen and the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
