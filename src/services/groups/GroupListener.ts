import type { JournalResource } from '../../models/JournalResource';

/** How background work reaches the interface. */
export interface GroupListener {
  onChange(resources: readonly JournalResource[]): void;
  /** The server refused an action, or this device failed to store a result. */
  onError(error: unknown, userMessage: string): void;
}
