import type { Provider } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PROVIDER_COLORS } from '@/constants/provider-colors';

const SYMBOL_PATHS: Record<Provider, string> = {
  kakao:
    'M12 2.5C5.9 2.5 1 6.3 1 11c0 3 2 5.6 5 7.1l-1 3.9c-.1.4.3.6.6.4l4.6-3c.6.1 1.2.1 1.8.1 6.1 0 11-3.8 11-8.5S18.1 2.5 12 2.5Z',
  naver: 'M3 3h5.9l6.3 9.2V3H21v18h-5.9l-6.3-9.2V21H3Z',
  payco: 'M4.5 3h9a6.5 6.5 0 0 1 0 13h-4v5h-5Zm5 4.2v4.6h3.4a2.3 2.3 0 0 0 0-4.6Z',
  facebook:
    'M10 22.8A11 11 0 1 1 13.7 22.87V15.3h2.7l.5-3.3h-3.2v-1.9c0-1.1.5-1.7 1.8-1.7H17V5.5c-.8-.1-1.7-.2-2.6-.2C11.7 5.3 10 6.9 10 9.7V12H7.3v3.3H10Z',
};

export function ProviderSymbol({
  provider,
  size,
}: {
  provider: Provider;
  size: number;
}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={SYMBOL_PATHS[provider]} fill={PROVIDER_COLORS[provider].symbol} fillRule="evenodd" />
    </Svg>
  );
}

/** The symbol on a disc of the provider's colour. */
export function ProviderBadge({
  provider,
  diameter,
}: {
  provider: Provider;
  diameter: number;
}): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: diameter,
        height: diameter,
        backgroundColor: PROVIDER_COLORS[provider].background,
      }}
    >
      <ProviderSymbol provider={provider} size={Math.round(diameter * 0.56)} />
    </View>
  );
}
