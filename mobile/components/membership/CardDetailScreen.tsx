import type { MembershipCard } from '@gadeuk/contracts/cards';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Barcode } from '@/components/barcode/Barcode';
import { CacheAgeBanner } from '@/components/barcode/CacheAgeBanner';
import { AmountRow } from '@/components/ui/AmountRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, CARD_CLASS_NAME } from '@/components/ui/Card';
import { NotFoundState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { groupDigits } from '@/utils/format';
import { type CardStatus, getCardStatus } from '@/utils/membership-cards';
import { CardBenefits } from './CardBenefits';
import { CardFaceSkeleton } from './CardFace';
import { MembershipCardFace } from './MembershipCardFace';

function CardDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <CardFaceSkeleton />
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-40 rounded-card" />
    </Skeleton>
  );
}

function CardDetails({ card, status }: { card: MembershipCard; status: CardStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {status !== 'active' && (
        <Banner
          tone="tint"
          icon={status === 'expired' ? 'time-outline' : 'checkmark-done-outline'}
          title={t(`membership.detail.${status}.title`)}
          message={t(`membership.detail.${status}.message`)}
        />
      )}
      <MembershipCardFace card={card} />
      {status === 'expired' ? (
        <Card>
          <AmountRow label={t('membership.detail.number')} value={groupDigits(card.number, 4)} />
        </Card>
      ) : (
        <View className={CARD_CLASS_NAME}>
          <Barcode barcodeValue={card.barcodeValue} printedNumber={card.number} />
        </View>
      )}
      <CardBenefits card={card} status={status} />
      {status === 'active' && <Note icon="flash-outline" text={t('membership.detail.hint')} />}
    </>
  );
}

function BuyAgainFooter(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter isRaised>
      <Button
        label={t('membership.buyCard')}
        disabled={!isOnline}
        onPress={() => router.push('/buy-card')}
      />
    </ScreenFooter>
  );
}

export function CardDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: cardId } = useLocalSearchParams<{ id: string }>();
  const cardsQuery = useCachedQuery('cards');
  const today = useSeoulDate();
  const card = cardsQuery.data?.find(({ id }) => id === cardId);
  const status = card && getCardStatus(card, today);
  const hasBarcode = card && status !== 'expired';

  return (
    <Screen>
      <Header
        title={card ? t('membership.cardName', { tier: card.tier }) : t('membership.title')}
      />
      <ScreenScrollView onRefresh={cardsQuery.refetch}>
        <CacheAgeBanner
          entryName="cards"
          showsAge={card !== undefined}
          offlineTitle={hasBarcode ? t('membership.offline.detailTitle') : undefined}
        />
        <QueryContent query={cardsQuery} skeleton={<CardDetailSkeleton />}>
          {() => (card && status ? <CardDetails card={card} status={status} /> : <NotFoundState />)}
        </QueryContent>
      </ScreenScrollView>
      {card && status !== 'active' && <BuyAgainFooter />}
    </Screen>
  );
}
