import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitsSummary } from '@/components/benefits/BenefitsSummary';
import { TabHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function TabScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.home')} />
      <ScreenScrollView>
        <BenefitsSummary />
      </ScreenScrollView>
    </Screen>
  );
}
