import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsErrorBanner } from '@/components/settings/SettingsErrorBanner';
import { CardList, HeroCard } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { SwitchRow } from '@/components/ui/ListRow';
import { MonthlyList } from '@/components/ui/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { historyApi } from '@/store/endpoints/history';
import { PointEntryRow } from './PointEntryRow';
import { PointsIllustration } from './PointsIllustration';

function PointBalanceCard(): ReactNode {
  const { t } = useTranslation();
  const { data: benefits, error } = useCachedQuery('benefits');
  if (!benefits) {
    return error ? null : (
      <Skeleton>
        <SkeletonBlock className="h-32 rounded-card" />
      </Skeleton>
    );
  }
  return (
    <HeroCard accessible className="gap-1">
      <Text size="caption" color="onInverseMuted">
        {t('more.points.balance')}
      </Text>
      <Text size="amount" weight="bold" color="brand">
        {t('more.points.amount', { amount: benefits.pointBalance })}
      </Text>
      <Text size="caption" color="onInverseMuted">
        {t('more.points.rule')}
      </Text>
    </HeroCard>
  );
}

function PointRedemptionSetting(): ReactNode {
  const { t } = useTranslation();
  const { settingsQuery, updateSettings, saveError } = useUpdateSettings();
  return (
    <>
      <CardList>
        <SwitchRow
          title={t('more.points.autoRedeem')}
          disabled={!settingsQuery.data}
          isOn={settingsQuery.data?.redeemsPoints ?? false}
          onChange={(redeemsPoints) => updateSettings({ redeemsPoints })}
        />
      </CardList>
      <SettingsErrorBanner error={saveError} />
    </>
  );
}

export function PointsScreen(): ReactNode {
  const { t } = useTranslation();
  const historyQuery = historyApi.useGetPointHistoryInfiniteQuery();
  const benefitsQuery = useCachedQuery('benefits');

  return (
    <Screen>
      <Header title={t('more.points.title')} />
      <MonthlyList
        label={t('more.points.title')}
        query={historyQuery}
        getTime={(entry) => entry.createdAt}
        onRefresh={() => Promise.all([historyQuery.refetch(), benefitsQuery.refetch()])}
        header={
          <>
            <ConnectionBanner />
            <PointBalanceCard />
            <PointRedemptionSetting />
          </>
        }
        emptyState={
          <EmptyState
            illustration={<PointsIllustration />}
            title={t('more.points.empty.title')}
            message={t('more.points.empty.message')}
          />
        }
        renderRow={(entry) => <PointEntryRow entry={entry} />}
      />
    </Screen>
  );
}
