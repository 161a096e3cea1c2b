import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** The system's dialog would cover the code at the pump, so it opens only from this banner. */
export function CodeReminderPrompt(): ReactNode {
  const { t } = useTranslation();
  const { data: settings } = useCachedQuery('settings');
  const { permission, requestPermission } = useNotificationPermission();

  if (permission !== 'requestable' || !settings?.notifications) return null;
  return (
    <Banner
      tone="tint"
      icon="alarm-outline"
      title={t('notifications.permission.reminderTitle')}
      message={t('notifications.permission.reminderMessage')}
      action={{ label: t('notifications.permission.reminderAction'), onPress: requestPermission }}
    />
  );
}
