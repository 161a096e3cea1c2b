import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { useLanguage } from '@/hooks/useLanguage';
import { deviceValuesChanged } from '@/store/device-values';
import { useAppDispatch } from '@/store/hooks';
import { LANGUAGE_NAMES } from '@/translation/languages';

export function WelcomeLinks(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ko' ? 'en' : 'ko';
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-4 py-3.5">
      <LinkButton
        label={t('auth.welcome.termsLink')}
        onPress={() => router.navigate('/legal/terms')}
      />
      <LinkButton
        label={t('auth.welcome.privacyLink')}
        onPress={() => router.navigate('/legal/privacy')}
      />
      <LinkButton
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(deviceValuesChanged({ language: otherLanguage }))}
      />
    </View>
  );
}
