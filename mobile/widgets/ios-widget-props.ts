import type { ColorScheme } from '@/constants/theme';
import type { WidgetContent } from './widget-content';
import { buildWidgetLayout, type WidgetLayout, type WidgetSize } from './widget-layout';

type SchemeLayouts = Record<ColorScheme, WidgetLayout>;

/** WidgetKit selects the size and the colour scheme. It renders its placeholder with no props. */
export type IosWidgetProps = Partial<Record<WidgetSize, SchemeLayouts>>;

export function buildIosWidgetProps(content: WidgetContent): IosWidgetProps {
  const buildLayouts = (size: WidgetSize): SchemeLayouts => ({
    light: buildWidgetLayout(content, size, 'light'),
    dark: buildWidgetLayout(content, size, 'dark'),
  });
  // Props are stored in UserDefaults, which has no null value. JSON drops undefined properties.
  return JSON.parse(
    JSON.stringify({ small: buildLayouts('small'), medium: buildLayouts('medium') }),
  );
}
