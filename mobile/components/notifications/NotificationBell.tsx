import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { notificationsApi } from '@/store/endpoints/notifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const { unreadCount } = notificationsApi.useGetInboxInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.unreadCount ?? 0 }),
  });
  const hasUnread = unreadCount > 0;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onBar"
        label={hasUnread ? t('notifications.bellLabel', { unreadCount }) : t('notifications.title')}
        onPress={() => router.navigate('/notifications')}
      />
      {hasUnread && (
        <View
          className="absolute right-2 top-2 h-3.5 w-3.5 rounded-full border-2 border-bar bg-danger"
          style={{ pointerEvents: 'none' }}
        />
      )}
    </View>
  );
}
