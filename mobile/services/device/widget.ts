// Android's widget. iOS uses widget.ios.ts, whose SwiftUI imports do not load on Android.
import { requireNativeModule } from 'expo';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import { WIDGET_NAME } from '@/widgets/widget-layout';
import type { WidgetService } from '../widget';

/** Implemented in modules/widget-host. */
interface WidgetHost {
  grantImagesToLauncher(): void;
  scheduleUpdate(widgetName: string, timeMs: number): void;
}

const widgetHost = requireNativeModule<WidgetHost>('WidgetHost');

export const deviceWidget: WidgetService = {
  async showTimeline({ content, next }) {
    // A grant ends when the phone restarts, and the user can change launchers.
    widgetHost.grantImagesToLauncher();
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width }) => renderAndroidWidget(content, width),
    });
    // Android has no timeline. The alarm runs the widget task, which builds the content again.
    if (next) widgetHost.scheduleUpdate(WIDGET_NAME, next.time.getTime());
  },
};
