import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { HeaderBar } from '@/components/ui/Header';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLanguage } from '@/hooks/useLanguage';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { formatWon } from '@/utils/format';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useSeoulDate();
  const { data: orderSummary } = useCachedQuery('orderSummary');
  // A summary from the offline cache may end with the previous month.
  const monthlyTotal = orderSummary?.monthlyTotals.find(({ month }) => today.startsWith(month));

  return (
    <HeaderBar>
      <View className="min-h-[64px] flex-row items-center gap-2.5 pb-2.5 pl-5 pr-2.5 pt-1">
        <Logo size={34} dropColor="barAccent" gaugeColor="onBarAccent" />
        <Touchable onPress={() => router.navigate('/history')} className="flex-1">
          <Text size="caption" color="onBarMuted" maxFontSizeMultiplier={1.4}>
            {t('home.savedThisMonth')}
          </Text>
          <Text size="title" weight="bold" color="onBar" maxFontSizeMultiplier={1.4}>
            {orderSummary ? formatWon(monthlyTotal?.savedAmount ?? 0, language) : '–'}
          </Text>
        </Touchable>
        <NotificationBell />
      </View>
    </HeaderBar>
  );
}
