import { hasRequiredConsents } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { AddPaymentMethodForm } from './AddPaymentMethodForm';

export function AddPaymentMethodScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useCachedQuery('user');
  const isConsentMissing = user !== undefined && !hasRequiredConsents(user.consents);

  return (
    <Screen>
      <Header title={t('payment.add.title')} />
      {isConsentMissing ? (
        <ScreenScrollView>
          <EmptyState
            icon="document-text-outline"
            title={t('payment.add.consent.title')}
            message={t('payment.add.consent.message')}
            action={{
              label: t('payment.add.consent.action'),
              onPress: () => router.navigate('/consent'),
            }}
          />
        </ScreenScrollView>
      ) : (
        <AddPaymentMethodForm />
      )}
    </Screen>
  );
}
