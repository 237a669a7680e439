/** Stands in for the launcher and for the native module of `react-native-android-widget`. */
import { AppRegistry, NativeModules } from 'react-native';

import { WIDGET_WIDTHS } from '@/widgets/android/widgetSizes';

/** In dp: the smallest allowed, then 2 × 2, 4 × 2 and 4 × 4 cells. */
const SIZES = ['110x110', '160x200', '340x160', '340x400'];

const taskProviders = new Map();

export const nativeWidgetModule = {
  getWidgetInfo: jest.fn(async () => []),
  drawWidgetById: jest.fn(),
};

// The library reads its native module once, so a test imports this file first.
NativeModules.AndroidWidget = nativeWidgetModule;

// The members of `AppRegistry` are read-only exports, so the whole object is replaced.
const appRegistry = { ...AppRegistry };
jest.spyOn(jest.requireActual('react-native'), 'AppRegistry', 'get').mockReturnValue({
  ...appRegistry,
  registerHeadlessTask: (name, provider) => taskProviders.set(name, provider),
});

function listNodeProps({ props, children }) {
  return [props, ...children.flatMap(listNodeProps)];
}

/** Returns the content of the last widget that the app passed to the native module. */
export function readDrawnWidget(colorScheme = 'light') {
  const [variants] = nativeWidgetModule.drawWidgetById.mock.lastCall;
  const nodes = listNodeProps(variants[colorScheme] ?? variants.light);
  const images = nodes.flatMap(({ svgString }) => svgString ?? []);
  if (images.some((svg) => /NaN|Infinity/.test(svg)))
    throw new RangeError('SVG numbers must be finite');
  return {
    texts: nodes.flatMap(({ text }) => text ?? []),
    imageCount: images.length,
    labels: nodes.flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
    urls: nodes
      .filter(({ clickAction }) => clickAction === 'OPEN_URI')
      .map((node) => node.clickActionData.uri),
    backgroundColor: nodes.find((node) => node.backgroundGradient).backgroundGradient.from,
  };
}

export const androidHomeScreen = {
  listSizes: (name) => SIZES.filter((size) => parseInt(size) >= WIDGET_WIDTHS[name].minWidthDp),

  /** Runs the headless task of a periodic update. */
  async displayWidget(widgetName, size = '340x160', { colorScheme } = {}) {
    const [width, height] = size.split('x').map(Number);
    const runTask = taskProviders.get('RNWidgetBackgroundTask')();
    nativeWidgetModule.drawWidgetById.mockClear();
    await runTask({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width, height });
    return readDrawnWidget(colorScheme);
  },
};
