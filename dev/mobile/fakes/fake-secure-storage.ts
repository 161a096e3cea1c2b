import type { SecureStorage } from '@/services/secure-storage';

const MAX_VALUE_BYTES = 2_048;

/** In memory, with the size limit of the strictest phones. */
export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();
  isReadFailing = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error('FakeSecureStorage.isReadFailing is true');
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES)
      throw new Error(
        `The value of ${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
      );
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
