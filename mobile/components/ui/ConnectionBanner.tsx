import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/store/api';
import { selectConnectionStatus } from '@/store/connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  offlineTitle?: string;
  /** What being offline means on this screen. */
  offlineMessage?: string;
}

/** Renders nothing while the server is reachable. */
export function ConnectionBanner({
  offlineTitle,
  offlineMessage,
}: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  switch (useAppSelector(selectConnectionStatus)) {
    case 'connected':
      return null;
    case 'offline':
      return (
        <Banner
          tone="inverse"
          icon="cloud-offline-outline"
          title={offlineTitle ?? t('common.connection.offlineTitle')}
          message={offlineMessage ?? t('common.connection.offlineMessage')}
        />
      );
    case 'unreachable':
      return (
        <Banner
          tone="inverse"
          icon="warning-outline"
          title={t('common.connection.unreachableTitle')}
          message={t('common.connection.unreachableMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(api.internalActions.onOnline()),
          }}
        />
      );
  }
}
