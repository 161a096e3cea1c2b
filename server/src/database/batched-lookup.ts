import DataLoader from 'dataloader';

/** Small, so that the queue for a connection, which load shedding watches, still grows under load. */
const MAX_BATCH_SIZE = 16;

/**
 * Returns a function that finds one row by its `key` column. The calls of one event loop iteration
 * with the same `context` object share a query. Nothing is cached: each query starts after its calls.
 */
export function createBatchedLookup<Context extends object, Row extends { key: string }>(
  selectRows: (context: Context, keys: readonly string[]) => Promise<Row[]>,
): (context: Context, key: string) => Promise<Row | undefined> {
  const loadersByContext = new WeakMap<Context, DataLoader<string, Row | undefined>>();

  function createLoader(context: Context): DataLoader<string, Row | undefined> {
    const loader = new DataLoader(
      async (keys: readonly string[]) => {
        const rows = await selectRows(context, keys);
        return keys.map((key) => rows.find((row) => row.key === key));
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
    loadersByContext.set(context, loader);
    return loader;
  }

  return (context, key) => (loadersByContext.get(context) ?? createLoader(context)).load(key);
}
