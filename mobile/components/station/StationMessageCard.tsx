import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

interface StationMessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Takes the position of a `StationCard` when there is no station to show. */
export function StationMessageCard({
  icon,
  title,
  message,
  action,
}: StationMessageCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} diameter={44} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text size="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button size="small" variant="secondary" {...action} />}
    </Card>
  );
}

export function StationErrorCard({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StationMessageCard
      icon={isOnline ? 'refresh-outline' : 'cloud-offline-outline'}
      title={t('map.loadError')}
      message={t(isOnline ? 'common.loadError.message' : 'common.loadError.offlineMessage')}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
