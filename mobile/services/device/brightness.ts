import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createTaskQueue } from '@/utils/task-queue';
import type { Brightness } from '../brightness';

// One screen restores while the next raises; out of order, full brightness would be saved.
const enqueueTask = createTaskQueue();
let raiseCount = 0;
let savedBrightness: number | undefined;

export const deviceBrightness: Brightness = {
  raiseBrightness: () =>
    enqueueTask(async () => {
      raiseCount += 1;
      savedBrightness ??= await getBrightnessAsync();
      await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync()]);
    }),

  restoreBrightness: () =>
    enqueueTask(async () => {
      raiseCount -= 1;
      if (raiseCount > 0 || savedBrightness === undefined) return;
      // Android overrides the brightness of this window only; iOS changes the system's.
      await (Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(savedBrightness));
      savedBrightness = undefined;
      await deactivateKeepAwake();
    }),
};
