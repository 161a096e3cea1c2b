import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

export function MapFailureBanner({ onRetry }: { onRetry: (() => void) | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="tint"
      icon="map-outline"
      title={t('map.failed.title')}
      message={t('map.failed.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
