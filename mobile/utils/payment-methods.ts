import type { PaymentMethod } from '@gadeuk/contracts/payments';

/** `신한카드 4821` */
export function formatPaymentMethod({
  label,
  last4,
}: Pick<PaymentMethod, 'label' | 'last4'>): string {
  return `${label} ${last4}`;
}

/** `paymentMethods`, newest first, once `defaultMethod` was added or made the default. */
export function applyDefaultPaymentMethod(
  paymentMethods: PaymentMethod[],
  defaultMethod: PaymentMethod,
): PaymentMethod[] {
  const isListed = paymentMethods.some(({ id }) => id === defaultMethod.id);
  const allMethods = isListed ? paymentMethods : [defaultMethod, ...paymentMethods];
  return allMethods.map((method) => ({ ...method, isDefault: method.id === defaultMethod.id }));
}

export function sortDefaultFirst(paymentMethods: PaymentMethod[]): PaymentMethod[] {
  return [...paymentMethods].sort(
    (first, second) => Number(second.isDefault) - Number(first.isDefault),
  );
}
