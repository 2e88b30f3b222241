import type { Clock } from '../../src/device/Clock';
import type { NotificationPermission, NotificationTrigger } from '../../src/device/NotificationScheduler';
import type { SystemPromptTracker } from '../../src/device/SystemPromptTracker';
import { toCalendarDate } from '../../src/domain/dates/calendarDates';
import { FakeNotificationScheduler } from '../../test/fakes/FakeNotificationScheduler';
import { persistFields } from './persistFields';
import { showSystemDialog } from './showSystemDialog';

function isTriggerDue(trigger: NotificationTrigger, now: Date): boolean {
  if (trigger.hour !== now.getHours() || trigger.minute !== now.getMinutes()) return false;
  if (trigger.type === 'weekly') return trigger.weekday === now.getDay();
  return trigger.type === 'daily' || trigger.date === toCalendarDate(now);
}

export class BrowserNotificationScheduler extends FakeNotificationScheduler {
  constructor(
    private readonly promptTracker: SystemPromptTracker,
    clock: Clock,
    permission?: NotificationPermission,
  ) {
    super();
    persistFields<FakeNotificationScheduler>(this, 'notifications', ['permission', 'scheduled']);
    if (permission) this.permission = permission;

    let previousMinute = clock.getNow().getMinutes();
    setInterval(() => {
      const now = clock.getNow();
      if (now.getMinutes() === previousMinute) return;
      previousMinute = now.getMinutes();
      for (const { id, trigger } of this.scheduled) {
        if (this.permission === 'granted' && isTriggerDue(trigger, now)) void this.deliverNotification(id);
      }
    }, 1000);
  }

  override async requestPermission(): Promise<NotificationPermission> {
    if (this.permission !== 'undetermined') return this.permission;
    this.permission = await this.promptTracker.trackPrompt(() =>
      showSystemDialog({
        title: 'Simulated notification permission',
        content: 'Sheaf would like to send you notifications.',
        buttons: { granted: 'Allow', denied: 'Deny' },
      }),
    );
    return this.permission;
  }

  async deliverNotification(id: string): Promise<void> {
    const request = this.scheduled.find((candidate) => candidate.id === id);
    if (!request) throw new Error(`No scheduled notification has id "${id}"`);
    if (request.trigger.type === 'date') await this.cancel(id);
    const choice = await showSystemDialog({
      title: request.title,
      content: request.body,
      buttons: { open: 'Open', dismiss: 'Dismiss' },
    });
    if (choice === 'open') this.tapNotification(request.url);
  }
}
