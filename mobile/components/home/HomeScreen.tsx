import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitsSummary } from '@/components/benefits/BenefitsSummary';
import { EventsBanner } from '@/components/events/EventsBanner';
import { PayForFuelSection } from '@/components/order/PayForFuelSection';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { BasicMemberPrompt } from './BasicMemberPrompt';
import { HomeHeader } from './HomeHeader';
import { RecommendationsSection } from './RecommendationsSection';

/** Each section loads its own data, so their requests run in parallel. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  /** Refetches every query in use, the position included, as a return to the foreground does. */
  function refetchQueries(): Promise<unknown> {
    dispatch(api.internalActions.onFocus());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen>
      <HomeHeader />
      <ScreenScrollView onRefresh={refetchQueries}>
        <ConnectionBanner offlineMessage={t('home.offlineMessage')} />
        <PayForFuelSection />
        <BenefitsSummary />
        <BasicMemberPrompt />
        <RecommendationsSection />
        <EventsBanner />
      </ScreenScrollView>
    </Screen>
  );
}
