import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { type PagedQueryResult, useNextPageLoader } from '@/hooks/useNextPageLoader';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { formatMonth } from '@/utils/format';
import { groupByMonth, type MonthSection } from '@/utils/month-sections';
import { Banner } from './Banner';
import { CardListItem } from './Card';
import { QueryContent } from './QueryContent';
import { useScreenContentStyle } from './Screen';
import { SectionHeader } from './SectionHeader';
import { ListSkeleton } from './Skeleton';

interface MonthlyListProps<Item> {
  label: string;
  query: PagedQueryResult<Item>;
  getTime: (item: Item) => string;
  header: ReactNode;
  emptyState: ReactNode;
  renderRow: (item: Item) => ReactNode;
  renderMonthAction?: (section: MonthSection<Item>, monthName: string) => ReactNode;
  onRefresh: () => unknown;
}

function NextPageFooter({ query }: { query: PagedQueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="pt-3">
      {query.error && !query.isFetching ? (
        <Banner
          tone="tint"
          icon="refresh-outline"
          title={t('receipt.history.pageFailed')}
          action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
        />
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </View>
  );
}

/** A paged, virtualised list whose rows form one card for each month. */
export function MonthlyList<Item extends { id: string }>({
  label,
  query,
  getTime,
  header,
  emptyState,
  renderRow,
  renderMonthAction,
  onRefresh,
}: MonthlyListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useSeoulDate();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const loadNextPage = useNextPageLoader(query);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function formatMonthName(month: string): string {
    const name = formatMonth(month, 'long', language);
    const year = month.slice(0, 4);
    return today.startsWith(year)
      ? name
      : t('receipt.history.monthWithYear', { month: name, year });
  }

  return (
    <SectionList<Item, MonthSection<Item>>
      aria-label={label}
      sections={groupByMonth(items, getTime)}
      contentContainerStyle={{ ...contentStyle, gap: 0 }}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={
        <View className="grow pt-3">
          <QueryContent query={query} skeleton={<ListSkeleton rowCount={4} />}>
            {() => emptyState}
          </QueryContent>
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      renderSectionHeader={({ section }) => (
        <View className="pb-2.5 pt-4">
          <SectionHeader
            title={formatMonthName(section.key)}
            trailing={renderMonthAction?.(section, formatMonthName(section.key))}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}
