import type { Database, Transaction } from './connection';

/** Thrown inside a dry run's transaction, so that Kysely rolls it back. */
class DryRunRollback<Result> extends Error {
  constructor(readonly result: Result) {
    super('Rolled back because dryRun is true');
  }
}

/** Runs `operation` in a transaction and returns its result. A dry run rolls it back. */
export async function runTransaction<Result>(
  database: Database,
  { dryRun }: { dryRun: boolean },
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const result = await operation(transaction);
      if (dryRun) throw new DryRunRollback(result);
      return result;
    });
  } catch (error) {
    if (error instanceof DryRunRollback) return error.result as Result;
    throw error;
  }
}
