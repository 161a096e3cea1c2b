import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { BenefitsSummary } from '@/components/benefits/BenefitsSummary';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { PreferenceRows } from '@/components/settings/PreferenceRows';
import { SupportStatusBadge } from '@/components/support/SupportStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WidgetSettingsRow } from '@/components/widget/WidgetSettingsRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useSupportInfo } from '@/hooks/useSupportInfo';
import { api } from '@/store/api';
import { eventsApi } from '@/store/endpoints/events';
import { useAppDispatch } from '@/store/hooks';
import { formatPaymentMethod } from '@/utils/payment-methods';
import { AccountHeader } from './AccountHeader';

const PLANNED_SERVICES = [
  { name: 'roadside', icon: 'warning-outline' },
  { name: 'maintenance', icon: 'construct-outline' },
  { name: 'rental', icon: 'key-outline' },
] as const;

function PaymentMethodsRow(): ReactNode {
  const { t } = useTranslation();
  const { data: methods } = useCachedQuery('paymentMethods');
  const defaultMethod = methods?.find(({ isDefault }) => isDefault);
  return (
    <ListRow
      icon="wallet-outline"
      title={t('payment.title')}
      value={
        defaultMethod ? formatPaymentMethod(defaultMethod) : methods && t('more.noPaymentMethod')
      }
      onPress={() => router.navigate('/payment-methods')}
    />
  );
}

function EventsRow(): ReactNode {
  const { t } = useTranslation();
  const { data: events = [] } = eventsApi.useGetEventsQuery();
  const eventCount = events.filter(({ status }) => status === 'active').length;
  return (
    <ListRow
      icon="gift-outline"
      title={t('more.events')}
      trailing={eventCount > 0 && <Badge label={t('more.activeEventCount', { eventCount })} />}
      onPress={() => router.navigate('/events')}
    />
  );
}

function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSupportInfo();
  return (
    <ListRow
      icon="headset-outline"
      title={t('more.support.title')}
      trailing={status && <SupportStatusBadge status={status} />}
      onPress={() => router.navigate('/support')}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settingsQuery = useCachedQuery('settings');

  function refreshScreen(): Promise<unknown> {
    settingsQuery.refetch();
    dispatch(api.util.invalidateTags(['User', 'Discounts', 'PaymentMethods', 'Events']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen>
      <AccountHeader />
      <ScreenScrollView onRefresh={refreshScreen}>
        <ConnectionBanner />
        <BenefitsSummary />
        <CardList>
          <ListRow
            icon="receipt-outline"
            title={t('receipt.history.title')}
            onPress={() => router.navigate('/history')}
          />
          <PaymentMethodsRow />
          <EventsRow />
        </CardList>
        <CardList>
          <WidgetSettingsRow />
          <NotificationSettingsRow />
        </CardList>
        <PreferenceRows />
        <CardList>
          <SupportRow />
          <ListRow
            icon="document-text-outline"
            title={t('legal.title')}
            onPress={() => router.navigate('/legal')}
          />
        </CardList>
        <CardList>
          {PLANNED_SERVICES.map(({ name, icon }) => (
            <ListRow
              key={name}
              disabled
              icon={icon}
              title={t(`more.plannedServices.${name}`)}
              trailing={<Badge tone="neutral" label={t('more.comingSoon')} />}
            />
          ))}
        </CardList>
        <CardList>
          <SignOutRow />
          <ListRow
            icon="person-remove-outline"
            title={t('more.deleteAccount')}
            onPress={() => router.navigate('/delete-account')}
          />
        </CardList>
        <Text size="caption" color="textMuted" className="text-center">
          {t('more.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
