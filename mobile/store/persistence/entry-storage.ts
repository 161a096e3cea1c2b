import type { z } from 'zod';
import type { SecureStorage } from '@/services/secure-storage';
import { createTaskQueue } from '@/utils/task-queue';
import { deleteChunkedText, readChunkedText, writeChunkedText } from './chunked-storage';

/** A release that changes an entry incompatibly raises this and migrates the previous keys. */
const FORMAT_VERSION = 1;

function buildKey(name: string): string {
  return `gadeuk.v${FORMAT_VERSION}.${name}`;
}

/** Named JSON entries, each stored and validated alone, so that one corrupt entry loses no other. */
export class EntryStorage {
  private readonly storedValues = new Map<string, unknown>();
  private readonly enqueueWrite = createTaskQueue();

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Reads one entry per property of `schema`. Every property must be optional or have a default. */
  async readEntries<Schema extends z.ZodObject>(schema: Schema): Promise<z.infer<Schema>> {
    const entries = await Promise.all(
      Object.entries<z.ZodType>(schema.shape).map(async ([name, entrySchema]) => {
        const value = await this.readEntry(name, entrySchema).catch(() =>
          entrySchema.parse(undefined),
        );
        this.storedValues.set(name, value);
        return [name, value];
      }),
    );
    return Object.fromEntries(entries);
  }

  /**
   * Writes the entries that changed, and deletes those that are absent from `entries`.
   * A write that the phone refuses is tried again at the next call.
   */
  writeEntries(entries: Record<string, unknown>): Promise<void> {
    return this.enqueueWrite(async () => {
      const names = new Set([...this.storedValues.keys(), ...Object.keys(entries)]);
      const changedNames = [...names].filter(
        (name) => entries[name] !== this.storedValues.get(name),
      );
      await Promise.allSettled(changedNames.map((name) => this.writeEntry(name, entries[name])));
    });
  }

  private async readEntry(name: string, schema: z.ZodType): Promise<unknown> {
    const text = await readChunkedText(this.secureStorage, buildKey(name));
    return schema.parse(text === undefined ? undefined : JSON.parse(text));
  }

  private async writeEntry(name: string, value: unknown): Promise<void> {
    if (value === undefined) await deleteChunkedText(this.secureStorage, buildKey(name));
    else await writeChunkedText(this.secureStorage, buildKey(name), JSON.stringify(value));
    this.storedValues.set(name, value);
  }
}
