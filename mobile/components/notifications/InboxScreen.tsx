import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MonthlyList } from '@/components/ui/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { notificationsApi } from '@/store/endpoints/notifications';
import { BellIllustration } from './BellIllustration';
import { InboxRow } from './InboxRow';
import { PermissionBanner } from './PermissionBanner';
import { UnreadSummary } from './UnreadSummary';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulDate();
  const inboxQuery = notificationsApi.useGetInboxInfiniteQuery();
  const unreadCount = inboxQuery.data?.pages[0]?.unreadCount ?? 0;

  return (
    <Screen>
      <Header
        title={t('notifications.title')}
        trailing={
          <IconButton
            icon="settings-outline"
            color="onBar"
            label={t('notifications.settings.title')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        }
      />
      <MonthlyList
        label={t('notifications.inbox.listLabel')}
        query={inboxQuery}
        getTime={(item) => item.createdAt}
        onRefresh={inboxQuery.refetch}
        header={
          <>
            <ConnectionBanner />
            <PermissionBanner />
            {unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
          </>
        }
        emptyState={
          <EmptyState
            illustration={<BellIllustration />}
            title={t('notifications.inbox.emptyTitle')}
            message={t('notifications.inbox.emptyMessage')}
            action={{
              label: t('notifications.inbox.seeEvents'),
              onPress: () => router.navigate('/events'),
            }}
          />
        }
        renderRow={(item) => <InboxRow item={item} today={today} />}
      />
    </Screen>
  );
}
