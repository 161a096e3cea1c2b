import type { Provider } from '@gadeuk/contracts/accounts';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PROVIDER_COLORS } from '@/constants/provider-colors';
import { ProviderSymbol } from './ProviderSymbol';

interface ProviderButtonProps {
  provider: Provider;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  disabled,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = PROVIDER_COLORS[provider];
  const label = t(isLoading ? 'auth.welcome.signingIn' : `auth.welcome.providers.${provider}`);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center justify-center gap-2.5 rounded-xl px-4 py-2',
        disabled && !isLoading && 'opacity-40',
      )}
      style={{ backgroundColor: colors.background }}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.symbol} />
      ) : (
        <ProviderSymbol provider={provider} size={22} />
      )}
      <Text
        size="label"
        weight="bold"
        className="shrink text-center"
        style={{ color: colors.label }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
