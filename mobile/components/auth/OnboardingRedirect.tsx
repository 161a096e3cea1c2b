import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { onboardingOpened } from '@/store/session';

/** Opens Terms above Home, once, after a sign-in that created the account. */
export function OnboardingRedirect(): null {
  const dispatch = useAppDispatch();
  const isOnboardingPending = useAppSelector((state) => state.session.isOnboardingPending);

  useEffect(() => {
    if (!isOnboardingPending) return;
    router.push('/terms');
    dispatch(onboardingOpened());
  }, [isOnboardingPending, dispatch]);

  return null;
}
