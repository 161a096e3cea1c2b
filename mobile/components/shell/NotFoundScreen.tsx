import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('common.appName')} />
      <ScreenScrollView>
        <NotFoundState />
      </ScreenScrollView>
    </Screen>
  );
}
