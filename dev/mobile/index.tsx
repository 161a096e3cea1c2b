import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// Device modules throw when a browser imports them, so only the needed entry is evaluated.
// The phone's is loaded synchronously, because a headless launch must register its tasks at once.
/* eslint-disable @typescript-eslint/no-require-imports */
const DevApp: ComponentType =
  Platform.OS === 'web'
    ? require('./preview/PreviewApp').PreviewApp
    : require('./PhoneApp').PhoneApp;
/* eslint-enable @typescript-eslint/no-require-imports */

registerRootComponent(DevApp);
