/** Stands in for WidgetKit and renders stored layouts with the real runtime of `expo-widgets`. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { WIDGET_FAMILIES } from '@/widgets/ios/widgetFamilies';
import { listWidgetImages } from '@/widgets/ios/widgetImages';

import { PROJECT_ROOT, runNodeModule } from '../../scripts/release/runNodeModule';

const LIBRARY_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/expo-widgets');
const RUNTIME_PATH = path.join(LIBRARY_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');

/** The extension displays nothing for a type that its `DynamicView.swift` does not list. */
const SUPPORTED_TYPES =
  /^(Text|[HVZ]Stack|Rectangle|Image|Label|Link|AccessoryWidgetBackground)View$/;
const ASSET_NAMES = new Set(listWidgetImages().map(({ assetName }) => assetName));

const widgetsByName = new Map();
let runtimeContext;

/** The library's build script takes several seconds, so its output is reused until `npm ci`. */
function loadRuntime() {
  if (!existsSync(RUNTIME_PATH))
    runNodeModule(path.join(LIBRARY_DIRECTORY, 'scripts/build-bundle.mjs'), []);
  const context = createContext({});
  runInContext(readFileSync(RUNTIME_PATH, 'utf8'), context);
  return context;
}

function copyPropertyList(props) {
  return JSON.parse(
    JSON.stringify(props, (key, value) => {
      if (value === undefined || value === null)
        throw new TypeError(`"${key}" must not be ${value}`);
      return value;
    }),
  );
}

function listNodeProps(node) {
  if (!SUPPORTED_TYPES.test(node.type))
    throw new TypeError(`view type "${node.type}" is unsupported`);
  const { assetName, children = [] } = node.props;
  if (assetName && !ASSET_NAMES.has(assetName))
    throw new RangeError(`asset "${assetName}" is missing`);
  return [node.props, ...[children].flat().filter(Boolean).flatMap(listNodeProps)];
}

/** Replaces the function of the same name in `expo-widgets`. */
export function createWidget(name, layout) {
  const widget = { layout, entries: [] };
  widgetsByName.set(name, widget);
  return {
    updateTimeline(entries) {
      widget.entries = entries.map(({ date, props }) => ({ date, props: copyPropertyList(props) }));
    },
  };
}

export const iosHomeScreen = {
  listSizes: (name) => WIDGET_FAMILIES[name],

  async displayWidget(name, widgetFamily = 'systemMedium', environment = {}) {
    runtimeContext ??= loadRuntime();
    const { layout, entries } = widgetsByName.get(name);
    const props = entries.findLast(({ date }) => date <= Date.now())?.props ?? {};
    runtimeContext.__expoWidgetLayout = runInContext(`(${layout})`, runtimeContext);
    const tree = runtimeContext.__expoWidgetRender(props, {
      widgetFamily,
      colorScheme: 'light',
      widgetRenderingMode: widgetFamily.startsWith('accessory') ? 'vibrant' : 'fullColor',
      ...environment,
    });

    const nodes = listNodeProps(tree);
    const modifiers = nodes.flatMap((node) => node.modifiers ?? []);
    return {
      texts: nodes.flatMap(({ text, title }) => text ?? title ?? []),
      imageCount: nodes.filter((node) => node.assetName).length,
      labels: modifiers.flatMap(({ label }) => label ?? []),
      urls: [...modifiers, ...nodes].flatMap(({ url, destination }) => url ?? destination ?? []),
      backgroundColor: modifiers.find(({ container }) => container === 'widget').style.color,
    };
  },
};
