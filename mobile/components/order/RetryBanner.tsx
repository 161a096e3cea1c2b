import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { selectConnectionStatus } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

/** One part of the form failed to load. `ConnectionBanner` reports a connection failure instead. */
export function RetryBanner({ title, onRetry }: { title: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectConnectionStatus) !== 'connected') return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={title}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
