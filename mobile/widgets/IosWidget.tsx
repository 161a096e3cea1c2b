import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  padding,
  privacySensitive,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { IosWidgetProps } from './ios-widget-props';
import type { WidgetRow } from './widget-layout';

/** expo-widgets passes this SwiftUI value, and omits it from its type. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * Babel compiles a 'widget' function to a string that the widget extension evaluates. It can use
 * its parameters and the exports of @expo/ui, and no other value of this module or of the app.
 * The extension applies a `Text`'s modifiers twice, so paddings and backgrounds go on a stack.
 */
export const IosWidget = (props: IosWidgetProps, environment: Environment): JSX.Element => {
  'widget';
  const layouts = environment.widgetFamily === 'systemSmall' ? props.small : props.medium;
  if (!layouts)
    return <Image systemName="drop.fill" modifiers={[containerBackground('clear', 'widget')]} />;

  const layout = environment.colorScheme === 'dark' ? layouts.dark : layouts.light;
  const palette = layout.palette;
  // A tinted home screen keeps only opacity, so an opaque capsule would hide its text.
  const capsuleAlpha = environment.widgetRenderingMode === 'fullColor' ? '' : '40';
  // StandBy replaces the background with black.
  const textColors =
    environment.showsContainerBackground === false ? { text: 'white', muted: 'gray' } : palette;
  // iOS 16 has neither content margins nor container backgrounds.
  const isIos16 = environment.widgetContentMargins === undefined;

  function renderRow(row: WidgetRow): JSX.Element {
    switch (row.type) {
      case 'text':
        return (
          <Text
            modifiers={[
              row.weight === 'display'
                ? font({ size: row.fontSize, weight: 'bold', design: 'rounded' })
                : font({ size: row.fontSize, weight: row.weight }),
              foregroundStyle(textColors[row.color]),
              lineLimit(row.maxLineCount),
              minimumScaleFactor(0.75),
              privacySensitive(row.weight === 'display'),
            ]}
          >
            {row.text}
          </Text>
        );
      case 'progress':
        return (
          <ProgressView
            value={row.fraction}
            modifiers={[
              progressViewStyle('linear'),
              tint(palette.accent),
              padding({ vertical: 4 }),
            ]}
          />
        );
      case 'button':
        return (
          <HStack
            modifiers={[
              frame({ maxWidth: Infinity, minHeight: 38 }),
              background(palette.accent + capsuleAlpha),
              clipShape('capsule'),
              padding({ top: 8 }),
            ]}
          >
            <Text
              modifiers={[font({ size: 14, weight: 'bold' }), foregroundStyle(palette.onAccent)]}
            >
              {row.text}
            </Text>
          </HStack>
        );
    }
  }

  return (
    <VStack
      alignment="leading"
      spacing={1}
      modifiers={[
        padding({ all: isIos16 ? 16 : 0 }),
        background(isIos16 ? palette.background : 'clear'),
        containerBackground(palette.background, 'widget'),
        widgetURL(layout.url),
        accessibilityElement('ignore'),
        accessibilityLabel(layout.accessibilityLabel),
      ]}
    >
      <HStack spacing={6}>
        <ZStack>
          <Image systemName="drop.fill" size={20} color={palette.logo} />
          <Image
            systemName="speedometer"
            size={9}
            color={palette.onLogo}
            modifiers={[offset({ y: 3 })]}
          />
        </ZStack>
        {layout.title !== undefined && (
          <Text
            modifiers={[
              font({ size: 14, weight: 'semibold' }),
              foregroundStyle(textColors.text),
              lineLimit(1),
            ]}
          >
            {layout.title}
          </Text>
        )}
        <Spacer minLength={0} />
        {layout.badge !== undefined && (
          <HStack
            modifiers={[
              padding({ horizontal: 10, vertical: 4 }),
              background(palette.logo + capsuleAlpha),
              clipShape('capsule'),
              fixedSize(),
            ]}
          >
            <Text
              modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(palette.onLogo)]}
            >
              {layout.badge}
            </Text>
          </HStack>
        )}
      </HStack>
      <Spacer minLength={0} />
      {layout.rows.map(renderRow)}
    </VStack>
  );
};
