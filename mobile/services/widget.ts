import type { WidgetContent } from '@/widgets/widget-content';

export interface WidgetTimeline {
  content: WidgetContent;
  /** Replaces `content` at `time`, by the phone's clock, even if the app is not running. */
  next?: { time: Date; content: WidgetContent };
}

export interface WidgetService {
  showTimeline(timeline: WidgetTimeline): Promise<void>;
}
