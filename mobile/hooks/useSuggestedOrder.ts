import type { StationSummary } from '@gadeuk/contracts/stations';
import type { QueryResult } from '@/store/query-result';
import { buildRepeatForm, EMPTY_ORDER_FORM, type OrderForm } from '@/utils/order-form';
import { suggestStation } from '@/utils/order-station';
import { useCachedQuery } from './useCachedQuery';
import { useCandidateStations } from './useCandidateStations';
import { useUserLocation } from './useUserLocation';

interface SuggestedOrder {
  form: OrderForm;
  station?: StationSummary;
  /** False while a response that could change the fuel type or the amount is awaited. */
  isHistorySettled: boolean;
  /** False while a response that could change the station is awaited. */
  isStationSettled: boolean;
}

function isSettled({ data, error }: QueryResult<unknown>): boolean {
  return data !== undefined || error !== undefined;
}

/** The order that "Pay for fuel" opens. */
export function useSuggestedOrder(): SuggestedOrder {
  const summary = useCachedQuery('orderSummary');
  const settings = useCachedQuery('settings');
  const { isLocating } = useUserLocation();
  const previousOrder = summary.data?.lastCompletedOrder ?? summary.data?.activeOrder;
  const form = previousOrder
    ? buildRepeatForm(previousOrder)
    : { ...EMPTY_ORDER_FORM, fuelType: settings.data?.defaultFuelType ?? undefined };

  const stations = useCandidateStations(form.fuelType);
  const previousStation = previousOrder?.station;
  const station = stations.data ? suggestStation(stations.data, previousStation) : previousStation;
  return {
    form: { ...form, stationId: station?.id },
    station,
    isHistorySettled: isSettled(summary) && isSettled(settings),
    // A repeat order does not wait for a position: `CurrentStationBanner` handles a late one.
    isStationSettled: !stations.isLoading && (previousStation !== undefined || !isLocating),
  };
}
