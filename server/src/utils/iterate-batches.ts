import { setImmediate } from 'node:timers/promises';

export const BATCH_SIZE = 1_000;

/** Yields `items` in batches that fit one SQL statement. Other requests run between batches. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield items.slice(offset, offset + BATCH_SIZE);
    await setImmediate();
  }
}

/** Like `iterateBatches`, for items that are not all in memory. */
export async function* collectBatches<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
