import { iterateBatches } from '../../utils/iterate-batches';

/** Like `forEach`, but other requests run between batches. */
export async function visitInBatches<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  for await (const batch of iterateBatches([...items])) batch.forEach(visitItem);
}
