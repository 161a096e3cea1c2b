import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSupportInfo } from '@/hooks/useSupportInfo';
import { SupportContacts } from './SupportContacts';
import { SupportQuestions } from './SupportQuestions';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSupportInfo();
  return (
    <Screen>
      <Header title={t('more.support.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner />
        <QueryContent
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock className="h-44 rounded-card" />
              <SkeletonBlock className="h-32 rounded-card" />
            </Skeleton>
          }
        >
          {(info) => <SupportContacts info={info} status={query.status} />}
        </QueryContent>
        <SectionHeader title={t('more.support.questionsTitle')} />
        <SupportQuestions />
      </ScreenScrollView>
    </Screen>
  );
}
