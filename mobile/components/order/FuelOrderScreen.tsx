import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSuggestedOrder } from '@/hooks/useSuggestedOrder';
import { cartClosed, cartOpened } from '@/store/cart';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { FuelOrderForm } from './FuelOrderForm';
import { FuelOrderSkeleton } from './FuelOrderSkeleton';
import { PayingOverlay } from './PayingOverlay';
import { StationChoice } from './StationPicker';

/** Initialises the cart once, so that a later position or response never changes the form. */
function CartLoader(): ReactNode {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ stationId?: string; pickStation?: string }>();
  const { form, isHistorySettled, isStationSettled } = useSuggestedOrder();
  const usesSuggestedStation = !params.stationId && params.pickStation !== 'true';
  const stationId = usesSuggestedStation ? form.stationId : params.stationId;
  const isReady = isHistorySettled && (isStationSettled || !usesSuggestedStation);

  useLayoutEffect(() => {
    if (isReady) dispatch(cartOpened({ ...form, stationId }));
  }, [isReady, form, stationId, dispatch]);

  return <FuelOrderSkeleton />;
}

function CartContent(): ReactNode {
  const form = useAppSelector((state) => state.cart.form);
  if (!form) return <CartLoader />;
  if (!form.stationId) return <StationChoice fuelType={form.fuelType} />;
  return <FuelOrderForm form={form} stationId={form.stationId} />;
}

export function FuelOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => () => void dispatch(cartClosed()), [dispatch]);

  return (
    <Screen>
      <Header title={t('order.title')} />
      <PayingOverlay>
        <CartContent />
      </PayingOverlay>
    </Screen>
  );
}
