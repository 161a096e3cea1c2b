import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { selectWidgetSource, updateWidget } from '@/store/device-sync/update-widget';
import { benefitsApi } from '@/store/endpoints/benefits';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useLanguage } from './useLanguage';

/** Updates the home-screen widget when an input changes. */
export function useWidgetSync(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const source = useAppSelector(selectWidgetSource, shallowEqual);
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  // A tap on this widget opens Membership, so Home may not be mounted to refresh the benefits.
  benefitsApi.endpoints.getBenefits.useQuerySubscription(undefined, {
    skip: source.settings?.widgetContent !== 'benefits',
  });

  useEffect(() => {
    void dispatch(updateWidget());
  }, [dispatch, language, source, serverTimeOffsetMs]);

  // The end of the session unmounts the caller.
  useEffect(() => () => void dispatch(updateWidget()), [dispatch]);
}
