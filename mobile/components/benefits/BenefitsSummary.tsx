import { clsx } from 'clsx';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';

function BenefitFigure({
  label,
  value,
  href,
}: {
  label: string;
  value: string;
  href: Href;
}): ReactNode {
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={() => router.navigate(href)}
      className="min-w-[28%] grow items-center px-2 py-3"
    >
      <Text size="label" weight="bold" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text size="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Card benefit, coupons and points, each leading to its screen. */
export function BenefitsSummary(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: benefits, error } = useCachedQuery('benefits');

  if (!benefits) {
    return error ? null : (
      <Skeleton>
        <SkeletonBlock className="h-[68px] rounded-card" />
      </Skeleton>
    );
  }
  const { remainingCardBenefit, coupons, pointBalance } = benefits;
  return (
    <View className={clsx(CARD_CLASS_NAME, 'flex-row items-center')}>
      <BenefitFigure
        label={t('common.benefits.cardBenefit')}
        value={formatWon(remainingCardBenefit, language)}
        href="/membership"
      />
      <View className="h-10 w-px bg-border" />
      <BenefitFigure
        label={t('common.benefits.coupons')}
        value={t('common.benefits.couponCount', { couponCount: coupons.length })}
        href="/coupons"
      />
      <View className="h-10 w-px bg-border" />
      <BenefitFigure
        label={t('common.benefits.points')}
        value={t('common.benefits.pointBalance', { pointBalance })}
        href="/points"
      />
    </View>
  );
}
