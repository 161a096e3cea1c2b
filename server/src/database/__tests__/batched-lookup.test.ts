import { expect, it, vi } from 'vitest';
import { createBatchedLookup } from '../batched-lookup';

const context = {};

it('shares one query between concurrent calls', async () => {
  const selectRows = vi.fn().mockResolvedValue([]);
  const findRow = createBatchedLookup(selectRows);

  await Promise.all([findRow(context, 'a'), findRow(context, 'b')]);

  expect(selectRows.mock.calls).toEqual([[context, ['a', 'b']]]);
});

it('gives each call the row with its key, or undefined', async () => {
  const findRow = createBatchedLookup(async () => [{ key: 'c' }, { key: 'a' }]);

  const rows = await Promise.all(['a', 'b', 'c'].map((key) => findRow(context, key)));

  expect(rows).toEqual([{ key: 'a' }, undefined, { key: 'c' }]);
});

it('queries again for a later call with the same key', async () => {
  const findRow = createBatchedLookup(
    vi
      .fn()
      .mockResolvedValueOnce([{ key: 'a' }])
      .mockResolvedValue([]),
  );
  await findRow(context, 'a');

  expect(await findRow(context, 'a')).toBeUndefined();
});
