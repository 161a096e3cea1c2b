import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SheetHost } from '@/components/ui/SheetHost';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { type AppStore, getAppStore } from '@/store/app-store';
import { LanguageProvider } from './LanguageProvider';
import { ThemeProvider } from './ThemeProvider';

/** Renders nothing until the stored state is read, so a signed-in user never sees Welcome. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void getAppStore(services).then(setStore);
  }, [services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <SheetHost>{children}</SheetHost>
                </ThemeProvider>
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
