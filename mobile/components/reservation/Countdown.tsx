import { RESERVATION_DURATION_MS } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/utils/format';

export const EXPIRY_WARNING_SECONDS = 5 * 60;

export function CountdownBadge({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const secondCount = useCountdown(expiresAt);
  return (
    <Badge
      isTabular
      tone={secondCount < EXPIRY_WARNING_SECONDS ? 'danger' : 'onBrand'}
      label={t('reservation.timeLeft', { countdown: formatCountdown(secondCount) })}
    />
  );
}

/** For an `inverse` card. `trailing` is an element of the parent, so a tick does not render it. */
export function CountdownBar({
  expiresAt,
  trailing,
}: {
  expiresAt: string;
  trailing: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const secondCount = useCountdown(expiresAt);
  const countdown = formatCountdown(secondCount);
  const isExpiring = secondCount < EXPIRY_WARNING_SECONDS;
  return (
    <View className="gap-2 self-stretch">
      <ProgressBar
        fraction={(secondCount * 1_000) / RESERVATION_DURATION_MS}
        color={isExpiring ? 'danger' : 'brand'}
        trackColor="inverseTrack"
      />
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {isExpiring ? (
          <Badge isTabular tone="danger" label={t('reservation.expiresSoon', { countdown })} />
        ) : (
          <Text weight="bold" color="onInverse" isTabular>
            {t('reservation.timeLeft', { countdown })}
          </Text>
        )}
        {trailing}
      </View>
    </View>
  );
}
