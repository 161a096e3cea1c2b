import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { getErrorMessageKey } from '@/store/api-error';
import { isLocationOff } from '@/utils/location';

/** Asks for the location consent and permission. Renders nothing once both are given. */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { permission, hasConsent, requestPermission, isSavingConsent, consentError } =
    useLocationPermission();

  if (!isLocationOff(permission)) return null;
  if (hasConsent) {
    const isBlocked = permission === 'blocked';
    return (
      <Banner
        tone="tint"
        icon="navigate-circle-outline"
        title={t('map.location.offTitle')}
        message={t(isBlocked ? 'map.location.blockedMessage' : 'map.location.offMessage')}
        action={{
          label: t(isBlocked ? 'map.location.openSettings' : 'map.location.turnOn'),
          onPress: requestPermission,
        }}
      />
    );
  }
  return (
    <View className="gap-2 rounded-2xl bg-tint px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow-[4] items-start">
          <Text weight="semibold">{t('map.location.consentTitle')}</Text>
          <LinkButton
            label={t('map.location.terms')}
            onPress={() => router.push('/legal/location')}
          />
        </View>
        <Button
          size="small"
          label={t('map.location.agree')}
          isLoading={isSavingConsent}
          onPress={requestPermission}
          className="grow"
        />
      </View>
      {consentError !== undefined && <FieldError message={t(getErrorMessageKey(consentError))} />}
    </View>
  );
}
