import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PulsingDrop } from '@/components/ui/PulsingDrop';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/store/hooks';

function PayingState(): ReactNode {
  const { t } = useTranslation();
  const phase = useAppSelector((state) => (state.orderAttempt.isSending ? 'sending' : 'checking'));
  const title = t(`order.paying.${phase}Title`);

  useAnnouncement(title);

  return (
    <View className="absolute inset-0 bg-background">
      <ScreenScrollView>
        <ConnectionBanner />
        <EmptyState
          illustration={<PulsingDrop size={196} />}
          title={title}
          message={t(`order.paying.${phase}Message`)}
        />
      </ScreenScrollView>
    </View>
  );
}

/** Covers the form while an order's outcome is unknown. The form stays mounted for a refusal. */
export function PayingOverlay({ children }: { children: ReactNode }): ReactNode {
  const isPaying = useAppSelector((state) => state.offlineCache.pendingOrder !== undefined);
  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={isPaying} className="flex-1">
        {children}
      </View>
      {isPaying && <PayingState />}
    </View>
  );
}
