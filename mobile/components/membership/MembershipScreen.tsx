import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CacheAgeBanner } from '@/components/barcode/CacheAgeBanner';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenFooter, ScreenList } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { useTheme } from '@/hooks/useTheme';
import { selectPendingPurchases } from '@/store/card-storage';
import { selectConnectionStatus } from '@/store/connection';
import { cardsApi } from '@/store/endpoints/cards';
import { useAppSelector } from '@/store/hooks';
import { sortCardsByStatus } from '@/utils/membership-cards';
import { CardFaceSkeleton } from './CardFace';
import { CardSavingsBanner } from './CardSavingsBanner';
import { CardsIllustration } from './CardsIllustration';
import { MembershipCardFace } from './MembershipCardFace';
import { PendingPurchaseBanner } from './PendingPurchaseBanner';

function MemberLevelBadge(): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { data: user } = useCachedQuery('user');
  if (!user) return null;
  return (
    <Badge
      tone={colorScheme === 'dark' ? 'brand' : 'onBrand'}
      label={t(`common.memberLevels.${user.memberLevel}`)}
    />
  );
}

function MembershipBanners({ hasCards }: { hasCards: boolean }): ReactNode {
  const { t } = useTranslation();
  const [pendingPurchase] = useAppSelector(selectPendingPurchases);
  return (
    <View className="gap-3">
      <CacheAgeBanner
        entryName="cards"
        showsAge={hasCards}
        offlineTitle={hasCards ? t('membership.offline.listTitle') : undefined}
        disabledActionsText={t('membership.offline.disabledActions')}
      />
      {pendingPurchase && <PendingPurchaseBanner purchase={pendingPurchase} />}
    </View>
  );
}

function CardListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <CardFaceSkeleton />
      <CardFaceSkeleton />
    </Skeleton>
  );
}

function NoCardsState(): ReactNode {
  const { t } = useTranslation();
  const isAwaitingCard = useAppSelector(selectPendingPurchases).length > 0;
  return (
    <EmptyState
      illustration={<CardsIllustration badgeIcon={isAwaitingCard ? 'hourglass' : 'add'} />}
      title={t('membership.empty.title')}
      message={t(isAwaitingCard ? 'membership.empty.awaitingMessage' : 'membership.empty.message')}
    />
  );
}

function MembershipFooter(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t('membership.registerCard')}
          disabled={!isOnline}
          onPress={() => router.push('/register-card')}
          className="min-w-[42%] grow"
        />
        <Button
          label={t('membership.buyCard')}
          disabled={!isOnline}
          onPress={() => router.push('/buy-card')}
          className="min-w-[42%] grow"
        />
      </View>
    </ScreenFooter>
  );
}

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const cardsQuery = useCachedQuery('cards');
  const savingsQuery = cardsApi.useGetCardSavingsQuery();
  const hasBanners = useAppSelector(
    (state) =>
      selectConnectionStatus(state) !== 'connected' || selectPendingPurchases(state).length > 0,
  );
  const cards = sortCardsByStatus(cardsQuery.data ?? [], useSeoulDate());

  return (
    <Screen>
      <TabHeader title={t('membership.title')} trailing={<MemberLevelBadge />} />
      <ScreenList
        data={cards}
        renderItem={({ item }) => (
          <MembershipCardFace card={item} onPress={() => router.push(`/card/${item.id}`)} />
        )}
        onRefresh={() => Promise.all([cardsQuery.refetch(), savingsQuery.refetch()])}
        ListHeaderComponent={hasBanners ? <MembershipBanners hasCards={cards.length > 0} /> : null}
        ListEmptyComponent={
          <QueryContent query={cardsQuery} skeleton={<CardListSkeleton />}>
            {() => <NoCardsState />}
          </QueryContent>
        }
        ListFooterComponent={<CardSavingsBanner savings={savingsQuery.data} />}
      />
      <MembershipFooter />
    </Screen>
  );
}
