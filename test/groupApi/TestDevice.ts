import { prepareJournalDatabase } from '../../src/database/prepareJournalDatabase';
import type { Group, GroupPost } from '../../src/models/Group';
import { createGroupService, type GroupService } from '../../src/services/groups/createGroupService';
import { createTestServices, type TestServices } from '../createTestServices';
import { buildCreateGroupRequest } from './TestCaller';

/** One phone's group service, with real SQLite. Retries run only when the test runs them. */
export class TestDevice {
  readonly services: TestServices;
  readonly storedItems = new Map<string, string>();
  readonly userMessages: string[] = [];
  readonly scheduledRetries = new Set<{ task(): Promise<void>; delayMs: number }>();
  queueWriteError: Error | null = null;
  groups: GroupService;

  private constructor(apiBaseUrl: string | null) {
    this.services = createTestServices({ apiBaseUrl });
    this.groups = this.createService();
  }

  static async launch(apiBaseUrl: string | null): Promise<TestDevice> {
    const device = new TestDevice(apiBaseUrl);
    await prepareJournalDatabase(device.services.journalDatabase);
    await device.groups.startSync();
    return device;
  }

  private createService(): GroupService {
    return createGroupService(this.services, {
      queueStorage: {
        getItem: async (key) => this.storedItems.get(key) ?? null,
        setItem: async (key, value) => {
          if (this.queueWriteError) throw this.queueWriteError;
          this.storedItems.set(key, value);
        },
      },
      onError: (_error, message) => void this.userMessages.push(message),
      scheduleTask: (task, delayMs) => {
        const retry = { task, delayMs };
        this.scheduledRetries.add(retry);
        return () => this.scheduledRetries.delete(retry);
      },
    });
  }

  /** Starts a new service on what the previous one stored, as after process termination. */
  async relaunch(): Promise<void> {
    this.groups.stopSync();
    this.groups = this.createService();
    await this.groups.startSync();
  }

  /** Resolves with the delays that the retries were scheduled with. */
  async runRetries(): Promise<number[]> {
    const retries = [...this.scheduledRetries];
    await Promise.all(retries.map((retry) => retry.task()));
    return retries.map((retry) => retry.delayMs);
  }

  /** Creates a group and waits for the first attempt to send it. */
  async createGroup(): Promise<Group> {
    const groupId = await this.groups.createGroup(buildCreateGroupRequest());
    await this.groups.flushQueue();
    return this.getGroup(groupId);
  }

  async joinGroup(code: string, displayName = 'Tomas'): Promise<Group> {
    const groupId = await this.groups.joinGroup(code, displayName);
    await this.groups.flushQueue();
    return this.getGroup(groupId);
  }

  async addPost(groupId: string, text: string, parentId?: string): Promise<void> {
    await this.groups.addPost({ groupId, dayIndex: 0 }, { kind: 'comment', text, parentId });
    await this.groups.flushQueue();
  }

  async getGroup(groupId: string): Promise<Group> {
    const group = await this.groups.findGroup(groupId);
    if (!group) throw new Error(`No group ${groupId} on this device`);
    return group;
  }

  /** The first day's posts. */
  async getPosts(groupId: string): Promise<GroupPost[]> {
    return (await this.groups.findThread({ groupId, dayIndex: 0 }, 1000))?.thread.posts ?? [];
  }

  /** Each of the first day's posts as `text: delivery status`. */
  async getPostSummaries(groupId: string): Promise<string[]> {
    return (await this.getPosts(groupId)).map(({ text, delivery }) => `${text}: ${delivery.status}`);
  }
}
