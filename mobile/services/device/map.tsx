import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapService } from '../map';

export const deviceMap: MapService = {
  isAvailable: Constants.expoConfig?.extra?.hasMapKey[Platform.OS] === true,
};
