import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { FONT_FILES } from '@/constants/font-files';
import { useRefetchTriggers } from '@/hooks/useRefetchTriggers';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/session';

export function RootNavigator(): ReactNode {
  const { colors } = useTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;
  useRefetchTriggers();

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}
