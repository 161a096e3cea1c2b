import type { WidgetService, WidgetTimeline } from '@/services/widget';

export class FakeWidget implements WidgetService {
  timeline?: WidgetTimeline;

  async showTimeline(timeline: WidgetTimeline): Promise<void> {
    this.timeline = timeline;
  }
}
