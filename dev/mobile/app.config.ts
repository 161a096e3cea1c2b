// Lets this file import another TypeScript file, as Expo's configuration guide advises.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from '../../mobile/app.config';

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
