import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OnboardingRedirect } from '@/components/auth/OnboardingRedirect';
import { BarcodeCacheSync } from '@/components/barcode/BarcodeCacheSync';
import { PendingPurchaseRecovery } from '@/components/membership/PendingPurchaseRecovery';
import { OrderWatcher } from '@/components/order/OrderWatcher';
import { DeviceSync } from './DeviceSync';

export function SignedInNavigator(): ReactNode {
  return (
    <>
      {/* The (modals) routes are pushed like pages: iOS hides a sheet beneath a native modal. */}
      <Stack screenOptions={{ headerShown: false }} />
      <OnboardingRedirect />
      <OrderWatcher />
      <PendingPurchaseRecovery />
      <BarcodeCacheSync />
      <DeviceSync />
    </>
  );
}
