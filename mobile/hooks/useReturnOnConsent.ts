import type { Consents } from '@gadeuk/contracts/accounts';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppSelector } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';

/** Goes back once the user's saved consents satisfy `isSufficient`. */
export function useReturnOnConsent(isSufficient: (consents: Consents) => boolean): void {
  const savedConsents = useAppSelector((state) => state.offlineCache.user?.consents);
  const shouldReturn = savedConsents !== undefined && isSufficient(savedConsents);

  useFocusEffect(
    useCallback(() => {
      if (shouldReturn) navigateBack();
    }, [shouldReturn]),
  );
}
