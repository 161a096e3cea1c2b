import { Linking } from 'react-native';
import type { LocationPermission } from '@/services/location';
import { accountsApi } from '@/store/endpoints/accounts';
import { locationApi } from '@/store/endpoints/location';
import { useAppDispatch } from '@/store/hooks';
import { useCachedQuery } from './useCachedQuery';
import { useServices } from './useServices';

interface LocationPermissionState {
  /** `granted` needs the location consent and the system's permission. Undefined while loading. */
  permission: LocationPermission | undefined;
  hasConsent: boolean;
  /** Records a missing consent, so the control that calls it must link the location terms. */
  requestPermission(): Promise<void>;
  isSavingConsent: boolean;
  consentError: unknown;
}

export function useLocationPermission(): LocationPermissionState {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const { data: user, error: userError } = useCachedQuery('user');
  const { data: systemPermission } = locationApi.useGetLocationPermissionQuery();
  const [updateConsents, consentUpdate] = accountsApi.useUpdateConsentsMutation();
  const hasConsent = user?.consents.location ?? false;

  function getPermission(): LocationPermission | undefined {
    if (!user && !userError) return undefined;
    return hasConsent ? systemPermission : 'undetermined';
  }

  async function requestPermission(): Promise<void> {
    if (user && !hasConsent) {
      const { error } = await updateConsents({ ...user.consents, location: true });
      if (error) return;
    }
    if (systemPermission === 'blocked') return Linking.openSettings();
    const answer = await location.requestPermission();
    await dispatch(locationApi.util.upsertQueryData('getLocationPermission', undefined, answer));
  }

  return {
    permission: getPermission(),
    hasConsent,
    requestPermission,
    isSavingConsent: consentUpdate.isLoading,
    consentError: consentUpdate.error,
  };
}
