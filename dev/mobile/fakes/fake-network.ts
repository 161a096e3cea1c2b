import type { Connectivity } from '@/services/connectivity';

/** Connectivity and a `fetch` that agree: while offline, every request fails. */
export class FakeNetwork implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly baseFetch: typeof fetch) {}

  readonly fetch: typeof fetch = async (input, init) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    return this.baseFetch(input, init);
  };

  addListener(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
