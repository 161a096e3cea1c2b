import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { getAppStore } from '@/store/app-store';
import { syncInBackground } from '@/store/device-sync/sync-in-background';
import { updateWidget } from '@/store/device-sync/update-widget';
import type { Services } from '../services';

const SYNC_TASK_NAME = 'gadeuk-sync';
/** The shortest interval that Android allows. Both systems can wait much longer. */
const SYNC_INTERVAL_MINUTES = 15;

/** Call it at module scope: the operating system can start the app for a task without rendering it. */
export function registerBackgroundTasks(services: Services): void {
  defineTask(SYNC_TASK_NAME, async () => {
    const store = await getAppStore(services);
    await store.dispatch(syncInBackground());
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES });

  async function drawWidget(): Promise<void> {
    const store = await getAppStore(services);
    await store.dispatch(updateWidget());
  }
  // Android runs this when a widget is added or resized, and when its code expires.
  registerWidgetTaskHandler(drawWidget);
  // iOS never asks for content, so the widget needs some before the first sign-in.
  void drawWidget();
}
