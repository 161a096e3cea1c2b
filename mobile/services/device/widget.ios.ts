import { createWidget } from 'expo-widgets';
import { buildIosWidgetProps } from '@/widgets/ios-widget-props';
import { IosWidget } from '@/widgets/IosWidget';
import { WIDGET_NAME } from '@/widgets/widget-layout';
import type { WidgetService } from '../widget';

const widget = createWidget(WIDGET_NAME, IosWidget);

export const deviceWidget: WidgetService = {
  async showTimeline({ content, next }) {
    const entries = [{ date: new Date(), props: buildIosWidgetProps(content) }];
    if (next) entries.push({ date: next.time, props: buildIosWidgetProps(next.content) });
    widget.updateTimeline(entries);
  },
};
