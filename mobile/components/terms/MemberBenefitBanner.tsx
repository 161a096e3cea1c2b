import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useBottomInset } from '@/hooks/useBottomInset';

/** The reason to verify, at the bottom of a step. */
export function MemberBenefitBanner(): ReactNode {
  const { t } = useTranslation();
  // The footer already clears the home indicator, so the scroll view's own inset is cancelled.
  const bottomInset = useBottomInset();
  return (
    <View className="mt-auto pt-2" style={{ marginBottom: -bottomInset - 12 }}>
      <Banner
        tone="success"
        icon="pricetag"
        title={t('auth.flow.benefitTitle')}
        message={t('auth.flow.benefitMessage')}
      />
    </View>
  );
}
