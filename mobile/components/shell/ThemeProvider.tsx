import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAppSelector((state) => state.deviceValues.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
