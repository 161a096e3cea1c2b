// Some phones refuse a value over 2,048 bytes, so a text is stored as chunks and a header.
// A write goes to the unused one of two slots and then replaces the header, so an interrupted write
// leaves the previous text whole.
import { z } from 'zod';
import type { SecureStorage } from '@/services/secure-storage';

/** 500 code points are at most 2,000 bytes of UTF-8. */
const CHUNK_PATTERN = /[^]{1,500}/gu;

const headerSchema = z.object({
  slot: z.enum(['a', 'b']),
  chunkCount: z.coerce.number().int().min(0).max(10_000),
});
type Header = z.infer<typeof headerSchema>;

function buildChunkKey(key: string, slot: Header['slot'], index: number): string {
  return `${key}.${slot}${index}`;
}

async function readHeader(storage: SecureStorage, key: string): Promise<Header | undefined> {
  const [slot, chunkCount] = (await storage.getItem(key))?.split(':') ?? [];
  return headerSchema.safeParse({ slot, chunkCount }).data;
}

/** Chunks are written first to last and deleted last to first, so an interruption leaves no gap. */
async function deleteSlot(
  storage: SecureStorage,
  key: string,
  slot: Header['slot'],
): Promise<void> {
  let chunkCount = 0;
  while ((await storage.getItem(buildChunkKey(key, slot, chunkCount))) !== null) chunkCount += 1;
  for (let index = chunkCount - 1; index >= 0; index -= 1) {
    await storage.deleteItem(buildChunkKey(key, slot, index));
  }
}

export async function readChunkedText(
  storage: SecureStorage,
  key: string,
): Promise<string | undefined> {
  const header = await readHeader(storage, key);
  if (!header) return undefined;
  const chunks = await Promise.all(
    Array.from({ length: header.chunkCount }, (_value, index) =>
      storage.getItem(buildChunkKey(key, header.slot, index)),
    ),
  );
  return chunks.includes(null) ? undefined : chunks.join('');
}

export async function writeChunkedText(
  storage: SecureStorage,
  key: string,
  text: string,
): Promise<void> {
  const previousSlot = (await readHeader(storage, key))?.slot ?? 'b';
  const slot = previousSlot === 'a' ? 'b' : 'a';
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  for (const [index, chunk] of chunks.entries()) {
    await storage.setItem(buildChunkKey(key, slot, index), chunk);
  }
  await storage.setItem(key, `${slot}:${chunks.length}`);
  await deleteSlot(storage, key, previousSlot);
}

export async function deleteChunkedText(storage: SecureStorage, key: string): Promise<void> {
  await Promise.all([deleteSlot(storage, key, 'a'), deleteSlot(storage, key, 'b')]);
  await storage.deleteItem(key);
}
