import type { SecureStorage } from '@/services/secure-storage';

/** Survives a reload, as the phone's storage survives a restart. */
export const browserStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
