import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Transaction } from '../../database/connection';

/** Serializes the transactions of different users on one phone number. Call it after `lockUser`. */
export async function lockPhone(transaction: Transaction, phone: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `phone:${phone}`);
}
