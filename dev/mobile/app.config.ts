// Lets this file import another TypeScript file, as Expo's configuration guide advises.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../../mobile/app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
