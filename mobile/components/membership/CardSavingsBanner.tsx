import type { CardSavings } from '@gadeuk/contracts/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

export function CardSavingsBanner({ savings }: { savings?: CardSavings }): ReactNode {
  const { t } = useTranslation();
  if (!savings?.savedAmount) return null;
  return (
    <Banner
      tone="success"
      icon="trending-up-outline"
      title={t('membership.savings.title', { amount: savings.savedAmount })}
      message={t('membership.savings.message', { count: savings.orderCount })}
    />
  );
}
