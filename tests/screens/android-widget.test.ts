// The library has no public function that returns the tree that it sends to Android.
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import {
  buildTestContent,
  EXPECTED_MEDIUM_WIDGETS,
  WIDGET_SOURCES,
} from '@/widgets/__tests__/widget-fixtures';
import { renderAndroidWidget } from '@/widgets/AndroidWidget';

function renderTree(source, { widthDp = 320, colorScheme = 'light' } = {}) {
  return buildWidgetTree(renderAndroidWidget(buildTestContent(source), widthDp)[colorScheme]);
}

function listPropValues(node, propName: string) {
  const childValues = node.children.flatMap((child) => listPropValues(child, propName));
  return propName in node.props ? [node.props[propName], ...childValues] : childValues;
}

describe.each(EXPECTED_MEDIUM_WIDGETS)('the $name widget', ({ name, texts, url }) => {
  it('shows its texts', () => {
    expect(listPropValues(renderTree(WIDGET_SOURCES[name]), 'text')).toEqual(texts);
  });

  it(`opens ${url}`, () => {
    expect(renderTree(WIDGET_SOURCES[name]).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: url },
    });
  });
});

it('moves the station below the code at a width of 160 dp', () => {
  const tree = renderTree(WIDGET_SOURCES.code, { widthDp: 160 });

  expect(listPropValues(tree, 'text')).toEqual([
    'Until 10:14',
    '482 915',
    'Yeoksam Self',
    'Gasoline · ₩50,000',
  ]);
});

it('divides the progress bar into integer weights', () => {
  const rowStack = renderTree(WIDGET_SOURCES.benefits).children.at(-1);

  expect(listPropValues(rowStack, 'weight')).toEqual([70, 30]);
});

it('uses the dark surface colour in dark mode', () => {
  const tree = renderTree(WIDGET_SOURCES.benefits, { colorScheme: 'dark' });

  expect(tree.props.backgroundColor).toBe('#211E1B');
});
