import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderBar } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCachedQuery } from '@/hooks/useCachedQuery';

export function AccountHeader(): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useCachedQuery('user');
  return (
    <HeaderBar>
      <Touchable
        accessibilityHint={t('more.account')}
        onPress={() => router.navigate('/account')}
        className="min-h-[72px] flex-row items-center gap-3 px-5 py-3"
      >
        <View className="h-11 w-11 items-center justify-center rounded-full bg-barAccent">
          <Icon name="person" color="onBarAccent" />
        </View>
        <View className="flex-1">
          <Text
            size="heading"
            weight="bold"
            color="onBar"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {user?.name ?? t('more.account')}
          </Text>
          {user && (
            <Text size="caption" color="onBarMuted" maxFontSizeMultiplier={1.4}>
              {`${t(`common.memberLevels.${user.memberLevel}`)} · ${t(`common.providers.${user.provider}`)}`}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={20} color="onBar" />
      </Touchable>
    </HeaderBar>
  );
}
