import type { SecureStorage } from '../../src/device/SecureStorage';

export class InMemorySecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();
  /** Makes `setItem` and `deleteItem` reject. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key "${key}"`);
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}
