import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PaymentConfirmationSetting } from './PaymentConfirmationSetting';
import { PaymentMethodList } from './PaymentMethodList';

export function PaymentMethodsScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useCachedQuery('paymentMethods');

  return (
    <Screen>
      <Header title={t('payment.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner offlineMessage={t('payment.offlineMessage')} />
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {(methods) => <PaymentMethodList methods={methods} />}
        </QueryContent>
        <PaymentConfirmationSetting />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="add"
          label={t('payment.addMethod')}
          disabled={!isOnline}
          onPress={() => router.navigate('/add-payment-method')}
        />
      </ScreenFooter>
    </Screen>
  );
}
