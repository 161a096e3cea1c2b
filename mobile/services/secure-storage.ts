/** Keys match /^[\w.-]+$/. Some phones refuse a value over 2,048 bytes. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
