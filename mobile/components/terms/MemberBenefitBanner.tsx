import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';

/** The reason to verify, at the bottom of a step. */
export function MemberBenefitBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mt-auto pt-2">
      <Banner
        tone="success"
        icon="pricetag"
        title={t('auth.flow.benefitTitle')}
        message={t('auth.flow.benefitMessage')}
      />
    </View>
  );
}
