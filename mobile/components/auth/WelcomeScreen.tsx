import { PROVIDERS } from '@gadeuk/contracts/accounts';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveProvider } from '@/store/session';
import { completeSignIn, startSignIn } from '@/store/sign-in';
import { ProviderButton } from './ProviderButton';
import { WelcomeBanner } from './WelcomeBanner';
import { WelcomeHero } from './WelcomeHero';
import { WelcomeLinks } from './WelcomeLinks';

export function WelcomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { authSession } = useServices();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const activeProvider = useAppSelector(selectActiveProvider);

  useEffect(
    () => authSession.addRedirectListener((url) => void dispatch(completeSignIn(url))),
    [authSession, dispatch],
  );

  return (
    <Screen>
      <View className="bg-bar" style={{ height: insets.top }} />
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <WelcomeHero />
        <View className="gap-2.5 px-5 pb-1 pt-6">
          <WelcomeBanner />
          {PROVIDERS.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={provider === activeProvider}
              disabled={!isOnline || activeProvider !== undefined}
              onPress={() => dispatch(startSignIn(provider))}
            />
          ))}
          <WelcomeLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}
