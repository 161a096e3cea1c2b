import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { useCachedQuery } from './useCachedQuery';
import { useChangeEffect } from './useChangeEffect';

/** The method chosen for this order, or else the default. */
export function useOrderPaymentMethod(selectedId: string | undefined): PaymentMethod | undefined {
  const dispatch = useAppDispatch();
  const paymentMethods = useCachedQuery('paymentMethods').data;
  const defaultMethod = paymentMethods?.find((method) => method.isDefault);

  // A method that was just added becomes the default, and replaces an earlier choice.
  useChangeEffect(defaultMethod?.id, () => dispatch(cartChanged({ paymentMethodId: undefined })));

  return paymentMethods?.find((method) => method.id === selectedId) ?? defaultMethod;
}
