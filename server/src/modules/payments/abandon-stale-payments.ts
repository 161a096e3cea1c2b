import type { ScheduledJob } from '../../jobs/queue';
import { getStalePendingCutoff } from './authorization';
import { abandonPayments } from './gateway-requests';

const BATCH_SIZE = 500;

/** Voids the pending payments of a process that was killed during an authorization. */
export const abandonStalePaymentsJob: ScheduledJob = {
  name: 'abandonStalePayments',
  schedule: '* * * * *',
  async run({ database, clock }) {
    const now = clock.getTime();
    let paymentIds: string[];
    do {
      const payments = await database
        .selectFrom('payments')
        .select('id')
        .where('status', '=', 'pending')
        .where('createdAt', '<=', getStalePendingCutoff(now))
        .limit(BATCH_SIZE)
        .execute();
      paymentIds = payments.map(({ id }) => id);
      await abandonPayments(database, paymentIds, now);
    } while (paymentIds.length === BATCH_SIZE);
  },
};
