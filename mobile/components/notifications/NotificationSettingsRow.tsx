import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { data: settings } = useCachedQuery('settings');
  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.title')}
      value={settings && t(`notifications.settings.${settings.notifications ? 'on' : 'off'}`)}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
