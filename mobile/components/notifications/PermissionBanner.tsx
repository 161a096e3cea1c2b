import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Shown when the account's setting is on and the phone does not allow notifications. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { data: settings } = useCachedQuery('settings');
  const { permission, requestPermission } = useNotificationPermission();

  if (!permission || permission === 'granted' || !settings?.notifications) return null;
  return (
    <Banner
      tone="tint"
      icon="notifications-off-outline"
      title={t(`notifications.permission.${permission}.title`)}
      message={t(`notifications.permission.${permission}.message`)}
      action={{
        label: t(`notifications.permission.${permission}.action`),
        onPress: requestPermission,
      }}
    />
  );
}
