import type { OrderRequest, Quote } from '@gadeuk/contracts/orders';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { type ApiError, getApiError } from '@/store/api-error';
import { ordersApi } from '@/store/endpoints/orders';
import {
  buildQuoteRequest,
  getPointLimit,
  getRedeemedPoints,
  type OrderForm,
  parseOrderAmount,
} from '@/utils/order-form';
import { useCachedQuery } from './useCachedQuery';

const AMOUNT_DEBOUNCE_MS = 300;

export interface OrderQuote {
  /** The latest quote received, which may be for earlier values of the form. */
  quote?: Quote;
  /** Exists only while `quote` is current, so that no order is submitted with a stale one. */
  orderRequest?: OrderRequest;
  isUpdating: boolean;
  isAmountInvalid: boolean;
  error?: ApiError;
  refetch(): unknown;
}

export function useOrderQuote(form: OrderForm): OrderQuote {
  const pointLimit = getPointLimit(form, useCachedQuery('settings').data);
  const [amountTexts] = useDebounce(form.amountTexts, AMOUNT_DEBOUNCE_MS, {
    equalityFn: shallowEqual,
  });
  const debouncedForm = { ...form, amountTexts };
  const request = buildQuoteRequest(debouncedForm);
  const query = ordersApi.useGetQuoteQuery(request ? { request, pointLimit } : skipToken);

  const isUpdating = query.isFetching || !shallowEqual(amountTexts, form.amountTexts);
  const error = query.isError ? getApiError(query.error) : undefined;
  const currentQuote = isUpdating || error ? undefined : query.currentData;
  return {
    quote: query.currentData ?? query.data,
    orderRequest: request &&
      currentQuote && {
        ...request,
        pointsToRedeem: getRedeemedPoints(currentQuote),
        expectedUnitPrice: currentQuote.unitPrice,
        expectedCharge: currentQuote.estimatedCharge,
      },
    isUpdating,
    isAmountInvalid: !parseOrderAmount(debouncedForm) || error?.code === 'validation_failed',
    error,
    refetch: query.refetch,
  };
}
