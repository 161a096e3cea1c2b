import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/LinkButton';
import { getErrorMessageKey } from '@/store/api-error';
import { notificationsApi } from '@/store/endpoints/notifications';

export function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const [markRead, { error }] = notificationsApi.useMarkNotificationsReadMutation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Badge label={t('notifications.inbox.unreadCount', { unreadCount })} />
        <LinkButton label={t('notifications.inbox.markAllRead')} onPress={() => markRead({})} />
      </View>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('notifications.inbox.markFailed')}
          message={t(getErrorMessageKey(error))}
        />
      )}
    </>
  );
}
