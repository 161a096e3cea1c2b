// Some phones refuse a value over 2,048 bytes, so a text is stored as chunks and a header.
// A write fills the unused one of two slots and then replaces the header, so an interrupted write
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

function listChunkKeys(key: string, { slot, chunkCount }: Header): string[] {
  return Array.from({ length: chunkCount }, (_value, index) => `${key}.${slot}${index}`);
}

async function readHeader(storage: SecureStorage, key: string): Promise<Header | undefined> {
  const [slot, chunkCount] = (await storage.getItem(key))?.split(':') ?? [];
  return headerSchema.safeParse({ slot, chunkCount }).data;
}

async function deleteChunks(
  storage: SecureStorage,
  key: string,
  header: Header | undefined,
): Promise<void> {
  if (header)
    await Promise.all(listChunkKeys(key, header).map((chunkKey) => storage.deleteItem(chunkKey)));
}

export async function readChunkedText(
  storage: SecureStorage,
  key: string,
): Promise<string | undefined> {
  const header = await readHeader(storage, key);
  if (!header) return undefined;
  const chunks = await Promise.all(
    listChunkKeys(key, header).map((chunkKey) => storage.getItem(chunkKey)),
  );
  return chunks.includes(null) ? undefined : chunks.join('');
}

export async function writeChunkedText(
  storage: SecureStorage,
  key: string,
  text: string,
): Promise<void> {
  const previousHeader = await readHeader(storage, key);
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  const header: Header = {
    slot: previousHeader?.slot === 'a' ? 'b' : 'a',
    chunkCount: chunks.length,
  };
  await Promise.all(
    listChunkKeys(key, header).map((chunkKey, index) => storage.setItem(chunkKey, chunks[index]!)),
  );
  await storage.setItem(key, `${header.slot}:${header.chunkCount}`);
  await deleteChunks(storage, key, previousHeader);
}

export async function deleteChunkedText(storage: SecureStorage, key: string): Promise<void> {
  await deleteChunks(storage, key, await readHeader(storage, key));
  await storage.deleteItem(key);
}
