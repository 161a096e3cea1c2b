import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import { eraseAccountData } from '../accounts/erase-user-data';
import { lockUser } from '../accounts/users';
import { eraseBenefitData } from '../benefits/erase-user-data';
import { eraseCarWashData } from '../car-wash/erase-user-data';
import { eraseCardData } from '../cards/erase-user-data';
import { eraseEventData } from '../events/erase-user-data';
import { eraseNotificationData } from '../notifications/erase-user-data';
import { cancelReservedOrder, hasOrderInProgress } from '../orders/user-orders';
import { removeAllPaymentMethods } from '../payments/payment-methods';

export async function deleteAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const user = await lockUser(transaction, userId);
  // Before the check, so that no pump can start the order after it. A refusal rolls this back.
  await cancelReservedOrder(transaction, userId, now);
  if (await hasOrderInProgress(transaction, userId)) {
    throw new ProblemError(
      'order_in_progress',
      'The user has a fueling order, or a payment that is pending or awaits capture',
    );
  }

  await removeAllPaymentMethods(transaction, userId, now);
  await eraseEventData(transaction, userId);
  await eraseBenefitData(transaction, userId);
  await eraseCardData(transaction, userId);
  await eraseCarWashData(transaction, userId);
  await eraseNotificationData(transaction, userId);
  await eraseAccountData(transaction, user);
}
