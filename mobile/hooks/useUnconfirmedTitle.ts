import { useTranslation } from 'react-i18next';
import { selectConnectionStatus } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

/** The title for a countdown that has ended. Only the server knows whether a pump used the code. */
export function useUnconfirmedTitle(): string {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectConnectionStatus) === 'connected';
  return t(isConnected ? 'reservation.unconfirmed.title' : 'reservation.unconfirmed.offlineTitle');
}
