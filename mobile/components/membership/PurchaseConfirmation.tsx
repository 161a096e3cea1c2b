import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPurchaseRejected } from '@/hooks/useIsPurchaseRejected';
import { getApiError } from '@/store/api-error';
import { type PendingPurchase, removePendingPurchase } from '@/store/card-storage';
import { cardsApi } from '@/store/endpoints/cards';
import { useAppDispatch } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';
import { CardAdded } from './CardAdded';
import { CardsIllustration } from './CardsIllustration';

/** The token stays stored until the user dismisses it, so a rejection is never silent. */
function RejectedPurchase({ purchaseToken }: { purchaseToken: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function handleDismiss(): void {
    dispatch(removePendingPurchase(purchaseToken));
    navigateBack();
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={<CardsIllustration badgeIcon="alert" badgeTone="danger" />}
          title={t('membership.pending.rejectedTitle')}
          message={t('membership.pending.rejectedMessage')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('membership.pending.contactSupport')}
          onPress={() => router.push('/support')}
        />
        <Button
          variant="secondary"
          label={t('membership.pending.dismiss')}
          onPress={handleDismiss}
        />
      </ScreenFooter>
    </>
  );
}

function UnconfirmedPurchase({
  message,
  action,
}: {
  message: string;
  action: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <ConnectionBanner />
        <EmptyState
          illustration={<CardsIllustration badgeIcon="hourglass" />}
          title={t('membership.pending.title')}
          message={message}
        />
      </ScreenScrollView>
      <ScreenFooter>{action}</ScreenFooter>
    </>
  );
}

/** Follows a paid purchase until the server turns it into a card. */
export function PurchaseConfirmation({ purchase }: { purchase: PendingPurchase }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: card, error, isFetching, refetch } = cardsApi.useConfirmPurchaseQuery(purchase);
  const isRejected = useIsPurchaseRejected(purchase);

  if (card) return <CardAdded card={card} />;
  if (isRejected) return <RejectedPurchase purchaseToken={purchase.purchaseToken} />;
  if (getApiError(error).code === 'consent_required') {
    return (
      <UnconfirmedPurchase
        message={t('membership.pending.consentRequired')}
        action={
          <Button
            label={t('membership.pending.reviewTerms')}
            onPress={() => router.push('/consent')}
          />
        }
      />
    );
  }
  return (
    <UnconfirmedPurchase
      message={t(error ? 'membership.pending.delayed' : 'membership.pending.confirming')}
      action={
        <Button
          variant="secondary"
          label={t(isFetching ? 'membership.pending.checking' : 'membership.pending.checkAgain')}
          disabled={!isOnline}
          isLoading={isFetching}
          onPress={refetch}
        />
      }
    />
  );
}
