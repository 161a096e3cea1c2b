import type { User } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProviderBadge } from '@/components/auth/ProviderSymbol';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { OptionalConsents } from './OptionalConsents';
import { ProfileCard } from './ProfileCard';

function AccountSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-32 rounded-card" />
      <SkeletonBlock className="h-[106px] rounded-card" />
      <SkeletonBlock className="mt-2 h-5 w-2/5 rounded-full" />
      <SkeletonBlock className="h-32 rounded-card" />
    </Skeleton>
  );
}

function AccountDetails({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProfileCard user={user} />
      <CardList>
        <ListRow
          leading={<ProviderBadge provider={user.provider} diameter={22} />}
          title={t('auth.account.provider')}
          value={t(`common.providers.${user.provider}`)}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('auth.account.phone')}
          value={user.maskedPhone ?? t('auth.account.notVerified')}
        />
      </CardList>
      <OptionalConsents savedConsents={user.consents} />
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useCachedQuery('user');
  return (
    <Screen>
      <Header title={t('auth.account.title')} />
      <ScreenScrollView onRefresh={userQuery.refetch}>
        <ConnectionBanner offlineMessage={t('auth.account.offlineMessage')} />
        <QueryContent query={userQuery} skeleton={<AccountSkeleton />}>
          {(user) => <AccountDetails user={user} />}
        </QueryContent>
        <CardList>
          <ListRow
            icon="document-text-outline"
            title={t('legal.title')}
            onPress={() => router.navigate('/legal')}
          />
          <SignOutRow />
          <ListRow
            icon="person-remove-outline"
            title={t('auth.deletion.title')}
            onPress={() => router.navigate('/delete-account')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
