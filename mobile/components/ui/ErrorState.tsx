import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/store/api-error';
import { useAppSelector } from '@/store/hooks';
import { selectStartPath } from '@/store/session';
import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  const startPath = useAppSelector(selectStartPath);
  return (
    <EmptyState
      icon="compass-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo(startPath) }}
    />
  );
}

/** A failed load. The screen's `ConnectionBanner` says when the cause is the connection. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (getApiError(error).code === 'not_found') return <NotFoundState />;
  return (
    <EmptyState
      icon={isOnline ? 'refresh-outline' : 'cloud-offline-outline'}
      title={t('common.loadError.title')}
      message={t(isOnline ? 'common.loadError.message' : 'common.loadError.offlineMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
