import type { CardDetails } from '@gadeuk/contracts/payments';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createCardFormSchema, getNextCardField } from '@/utils/payment-card-form';
import { useSeoulDate } from './useSeoulDate';

/** A number pad has no "next" key on iOS, so the focus advances when a field is complete. */
export function usePaymentCardForm(): UseFormReturn<CardDetails> {
  const form = useForm<CardDetails>({
    mode: 'onTouched',
    resolver: zodResolver(createCardFormSchema(useSeoulDate())),
    defaultValues: { number: '', expiry: '', passwordPrefix: '', birthDateOrBusinessNumber: '' },
  });
  const { subscribe, setFocus } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          const nextField = type === 'change' && getNextCardField(name, values);
          if (nextField) setFocus(nextField);
        },
      }),
    [subscribe, setFocus],
  );

  return form;
}
