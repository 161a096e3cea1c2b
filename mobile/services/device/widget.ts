// Android's widget. iOS uses widget.ios.ts, whose SwiftUI imports do not load on Android.
import { requireNativeModule } from 'expo';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import { WIDGET_NAME } from '@/widgets/widget-layout';
import type { WidgetService } from '../widget';

/** Implemented in modules/widget-alarm. */
interface WidgetAlarm {
  scheduleUpdate(widgetName: string, timeMs: number): void;
}

const widgetAlarm = requireNativeModule<WidgetAlarm>('WidgetAlarm');

export const deviceWidget: WidgetService = {
  async showTimeline({ content, next }) {
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width }) => renderAndroidWidget(content, width),
    });
    // Android has no timeline. The alarm runs the widget task, which builds the content again.
    if (next) widgetAlarm.scheduleUpdate(WIDGET_NAME, next.time.getTime());
  },
};
