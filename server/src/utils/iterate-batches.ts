import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1_000;

/** Yields `items` in batches that fit one SQL statement. Other requests run between batches. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield items.slice(offset, offset + BATCH_SIZE);
    await setImmediate();
  }
}
