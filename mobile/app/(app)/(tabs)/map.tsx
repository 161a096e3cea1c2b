import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function TabScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.map')} />
    </Screen>
  );
}
