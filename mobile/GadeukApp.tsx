import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/services';

const routes = require.context('./app', true, /\.tsx$/);

// RootNavigator hides the splash screen once the fonts and the stored session are loaded.
void preventAutoHideAsync();

export function GadeukApp({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
