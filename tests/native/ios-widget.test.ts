// Renders the widget as its extension does: the compiled layout string, in expo-widgets' runtime.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { transformFileAsync } from '@babel/core';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildTestContent,
  EXPECTED_MEDIUM_WIDGETS,
  WIDGET_SOURCES,
} from '@/widgets/__tests__/widget-fixtures';
import { buildIosWidgetProps } from '@/widgets/ios-widget-props';
import { APP_DIRECTORY, OUTPUT_DIRECTORY, runPackageScript } from './support/expo-cli';

const RUNTIME_PATH = path.join(OUTPUT_DIRECTORY, 'ExpoWidgets.bundle');
const HOME_SCREEN_ENVIRONMENT = {
  widgetFamily: 'systemMedium',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  showsContainerBackground: true,
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const runtime = vm.createContext();

async function compileLayout(): Promise<string> {
  const { code } = await transformFileAsync(path.join(APP_DIRECTORY, 'widgets/IosWidget.tsx'), {
    cwd: APP_DIRECTORY,
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => () => ({}) });
  return exports.IosWidget;
}

beforeAll(async () => {
  await runPackageScript('expo-widgets/scripts/build-bundle.mjs', [
    APP_DIRECTORY,
    '--max-workers=2',
    `--bundle-output=${RUNTIME_PATH}`,
  ]);
  vm.runInContext(readFileSync(RUNTIME_PATH, 'utf8'), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(`(${await compileLayout()})`, runtime);
});

function renderTree(source, environment = {}) {
  const props = buildIosWidgetProps(buildTestContent(source));
  return runtime.__expoWidgetRender(props, { ...HOME_SCREEN_ENVIRONMENT, ...environment });
}

function findViews(node, viewType: string) {
  const children = [node.props.children].flat().filter(Boolean);
  const childViews = children.flatMap((child) => findViews(child, viewType));
  return node.type === viewType ? [node, ...childViews] : childViews;
}

function listTexts(tree) {
  return findViews(tree, 'TextView').map(({ props }) => props.text);
}

function findModifier(node, modifierType: string) {
  return node.props.modifiers.find(({ $type }) => $type === modifierType);
}

describe.each(EXPECTED_MEDIUM_WIDGETS)('the $name widget', ({ name, texts, url }) => {
  it('shows its texts', () => {
    expect(listTexts(renderTree(WIDGET_SOURCES[name]))).toEqual(texts);
  });

  it(`opens ${url}`, () => {
    expect(findModifier(renderTree(WIDGET_SOURCES[name]), 'widgetURL').url).toBe(url);
  });
});

it('moves the station below the code in the small family', () => {
  const tree = renderTree(WIDGET_SOURCES.code, { widgetFamily: 'systemSmall' });

  expect(listTexts(tree)).toEqual(['Until 10:14', '482 915', 'Yeoksam Self', 'Gasoline · ₩50,000']);
});

it('draws the remaining benefit as a progress view', () => {
  const progressViews = findViews(renderTree(WIDGET_SOURCES.benefits), 'ProgressView');

  expect(progressViews).toMatchObject([{ props: { value: 0.7 } }]);
});

it('uses the dark surface colour in dark mode', () => {
  const tree = renderTree(WIDGET_SOURCES.benefits, { colorScheme: 'dark' });

  expect(findModifier(tree, 'containerBackground').style.color).toBe('#211E1B');
});

it("renders WidgetKit's placeholder, which has no props", () => {
  const tree = runtime.__expoWidgetRender({}, HOME_SCREEN_ENVIRONMENT);

  expect(tree).toMatchObject({ type: 'ImageView', props: { systemName: 'drop.fill' } });
});
