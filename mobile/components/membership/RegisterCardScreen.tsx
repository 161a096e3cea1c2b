import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScreenQueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StepIndicator } from '@/components/ui/StepIndicator';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CardsIllustration } from './CardsIllustration';
import { RegistrationForm } from './RegistrationForm';

function VerificationPrompt(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <ScreenScrollView>
        <StepIndicator
          labels={[t('membership.register.steps.verify'), t('membership.register.steps.details')]}
          currentIndex={0}
        />
        <ConnectionBanner offlineMessage={t('membership.register.offline')} />
        <EmptyState
          illustration={<CardsIllustration badgeIcon="shield-checkmark" />}
          title={t('membership.register.verification.title')}
          message={t('membership.register.verification.message')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('membership.register.verification.action')}
          disabled={!isOnline}
          onPress={() => router.push('/verify')}
        />
      </ScreenFooter>
    </>
  );
}

function RegistrationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-36 w-[264px] self-center rounded-card" />
      <SkeletonBlock className="mt-7 h-14 rounded-field" />
      <SkeletonBlock className="mt-6 h-14 rounded-field" />
    </Skeleton>
  );
}

export function RegisterCardScreen(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useCachedQuery('user');
  return (
    <Screen>
      <Header title={t('membership.registerCard')} />
      <ScreenQueryContent
        query={userQuery}
        skeleton={<RegistrationSkeleton />}
        offlineMessage={t('membership.register.offline')}
      >
        {(user) => (user.memberLevel === 'full' ? <RegistrationForm /> : <VerificationPrompt />)}
      </ScreenQueryContent>
    </Screen>
  );
}
