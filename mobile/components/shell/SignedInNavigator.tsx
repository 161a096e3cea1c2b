import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OnboardingRedirect } from '@/components/auth/OnboardingRedirect';
import { PendingPurchaseRecovery } from '@/components/membership/PendingPurchaseRecovery';
import { OrderWatcher } from '@/components/order/OrderWatcher';
import { DeviceSync } from './DeviceSync';
import { OfflineCacheSync } from './OfflineCacheSync';

export function SignedInNavigator(): ReactNode {
  return (
    <>
      {/* The (modals) routes are pushed like pages: iOS hides a sheet beneath a native modal. */}
      <Stack screenOptions={{ headerShown: false }} />
      <OnboardingRedirect />
      <OrderWatcher />
      <PendingPurchaseRecovery />
      <OfflineCacheSync />
      <DeviceSync />
    </>
  );
}
