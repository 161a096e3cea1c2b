import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalConsents } from '@/components/account/OptionalConsents';
import { SettingsErrorBanner } from '@/components/settings/SettingsErrorBanner';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { PermissionBanner } from './PermissionBanner';

const TOPICS = [
  { name: 'code', icon: 'alarm-outline' },
  { name: 'coupon', icon: 'ticket-outline' },
  { name: 'dormancy', icon: 'person-outline' },
] as const;

function ReminderTopics({ isOn }: { isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('notifications.settings.topicsTitle')} />
      <CardList>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle name={icon} tone={isOn ? 'tint' : 'neutral'} diameter={40} />}
            title={t(`notifications.settings.topics.${name}.title`)}
            subtitle={t(`notifications.settings.topics.${name}.subtitle`)}
            value={isOn ? undefined : t('notifications.settings.off')}
          />
        ))}
      </CardList>
    </>
  );
}

function MarketingConsent(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryContent query={useCachedQuery('user')} skeleton={<ListSkeleton rowCount={1} />}>
      {(user) => (
        <>
          <OptionalConsents savedConsents={user.consents} names={['marketing']} />
          <LinkButton
            label={t('notifications.settings.marketingDocument')}
            onPress={() => router.navigate('/legal/marketing')}
          />
        </>
      )}
    </QueryContent>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settingsQuery, updateSettings, saveError } = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();

  function handleSwitchChange(isOn: boolean): void {
    void updateSettings({ notifications: isOn });
    if (isOn && permission === 'requestable') void requestPermission();
  }

  return (
    <Screen>
      <Header title={t('notifications.settings.title')} />
      <ScreenScrollView>
        <ConnectionBanner />
        <PermissionBanner />
        <QueryContent query={settingsQuery} skeleton={<ListSkeleton rowCount={4} />}>
          {(settings) => (
            <>
              <CardList>
                <SwitchRow
                  title={t('notifications.settings.switchTitle')}
                  subtitle={t('notifications.settings.switchSubtitle')}
                  isOn={settings.notifications}
                  onChange={handleSwitchChange}
                />
              </CardList>
              <SettingsErrorBanner error={saveError} />
              <ReminderTopics isOn={settings.notifications} />
              <MarketingConsent />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
