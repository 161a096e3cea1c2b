import type { WidgetTimeline } from '@/services/widget';
import { buildWidgetContent, type WidgetSource } from '@/widgets/widget-content';
import { selectActiveOrder } from '../active-order';
import type { AppThunk, RootState } from '../root-reducer';
import { getServerTime } from '../server-time';
import { selectIsSignedIn } from '../session';
import { convertToPhoneTime, getTranslator } from './phone-context';

/** Returns a new object, so compare its results with `shallowEqual`. */
export function selectWidgetSource(state: RootState): WidgetSource {
  const { settings, orderSummary, benefits, cards, nearestStation, receivedAt } =
    state.offlineCache;
  return {
    isSignedIn: selectIsSignedIn(state),
    settings,
    orderSummary,
    benefits,
    cards,
    nearestStation,
    nearestStationReceivedAt: receivedAt.nearestStation,
  };
}

export function updateWidget(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    const source = selectWidgetSource(state);
    const t = getTranslator(state);
    const now = getServerTime(state);
    const timeline: WidgetTimeline = { content: buildWidgetContent(source, now, t) };

    const order = selectActiveOrder(state);
    if (order && timeline.content.headlineStyle === 'code') {
      const expiryTime = new Date(order.expiresAt);
      timeline.next = {
        time: convertToPhoneTime(state, expiryTime),
        content: buildWidgetContent(source, expiryTime, t),
      };
    }
    return services.widget.showTimeline(timeline);
  };
}
