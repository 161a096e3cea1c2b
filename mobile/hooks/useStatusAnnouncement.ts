import type { OrderStatus } from '@gadeuk/contracts/orders';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useChangeEffect } from './useChangeEffect';

/** Has a screen reader announce each change of `status` while the caller's screen is visible. */
export function useStatusAnnouncement(status: OrderStatus): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useChangeEffect(status, () => {
    if (isFocused)
      AccessibilityInfo.announceForAccessibility(t(`reservation.announcements.${status}`));
  });
}
