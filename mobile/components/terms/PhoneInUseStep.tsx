import type { Provider } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderBadge } from '@/components/auth/ProviderSymbol';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sign-out';

interface PhoneInUseStepProps {
  phone: string;
  /** The provider of the account that has the number. */
  provider: Provider;
  onChangeNumber: () => void;
}

export function PhoneInUseStep({
  phone,
  provider,
  onChangeNumber,
}: PhoneInUseStepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={
            <View className="rounded-full bg-tint p-7">
              <ProviderBadge provider={provider} diameter={76} />
            </View>
          }
          title={t('auth.phoneInUse.title')}
          message={t('auth.phoneInUse.message', {
            phone,
            provider: t(`common.providers.${provider}`),
          })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('auth.phoneInUse.signOut')} onPress={() => dispatch(signOut())} />
        <Button
          variant="secondary"
          label={t('auth.phoneInUse.changeNumber')}
          onPress={onChangeNumber}
        />
      </ScreenFooter>
    </>
  );
}
