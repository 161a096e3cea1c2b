import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { data: settings } = useCachedQuery('settings');
  const { permission } = useNotificationPermission();

  function getStatusText(): string | undefined {
    if (!settings || !permission) return undefined;
    if (!settings.notifications) return t('notifications.settings.off');
    return t(`notifications.settings.${permission === 'granted' ? 'on' : 'notAllowed'}`);
  }

  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.title')}
      value={getStatusText()}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
