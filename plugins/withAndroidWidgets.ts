import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

import type { Language } from '@/domain/locale/locale';
import { MINUTE_MS } from '@/domain/time';
import { WIDGET_NAMES, type WidgetName } from '@/domain/widgets/widgetSnapshot';
import { MIN_WIDGET_SIZE_DP, WIDGET_WIDTHS } from '@/widgets/android/widgetSizes';

import { writeOutputFile } from '../scripts/lib/writeOutputFile';
import { LANGUAGES, PICKER_FIELDS, PICKER_TEXTS } from './pickerTexts';
import { renderWidgetPreview } from './renderWidgetPreview';

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * MINUTE_MS;

function getStringName(name: WidgetName, field: string): string {
  return `picker_${name.toLowerCase()}_${field}`;
}

/** The library copies this file to `drawable/<name>_preview.png`. */
function getDefaultPreviewPath(name: WidgetName): `./${string}` {
  return `./.expo/widget-previews/${name}.png`;
}

function createWidgetOptions(name: WidgetName): Widget {
  return {
    name,
    label: `@string/${getStringName(name, 'name')}`,
    description: `@string/${getStringName(name, 'description')}`,
    previewImage: getDefaultPreviewPath(name),
    minWidth: `${WIDGET_WIDTHS[name].minWidthDp}dp`,
    minHeight: `${MIN_WIDGET_SIZE_DP}dp`,
    targetCellWidth: WIDGET_WIDTHS[name].cellCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

async function writePickerResources(projectRoot: string, language: Language): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const isDefaultLanguage = language === 'en';

  const strings = WIDGET_NAMES.flatMap((name) =>
    PICKER_FIELDS.map((field) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getStringName(name, field),
        value: PICKER_TEXTS[language][name][field],
      }),
    ),
  );
  const valuesDirectory = isDefaultLanguage ? 'values' : `values-${language}`;
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, valuesDirectory, 'widget_picker.xml'),
    xml: { resources: { string: strings } },
  });

  for (const name of WIDGET_NAMES) {
    const previewPath = isDefaultLanguage
      ? path.join(projectRoot, getDefaultPreviewPath(name))
      : path.join(resourceDirectory, `drawable-${language}`, `${name.toLowerCase()}_preview.png`);
    writeOutputFile(previewPath, renderWidgetPreview(name, language));
  }
}

const withPickerResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const language of LANGUAGES)
        await writePickerResources(mod.modRequest.projectRoot, language);
      return mod;
    },
  ]);

/** The resources are listed last, so they are written before the library reads the previews. */
export const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-android-widget', { widgets: WIDGET_NAMES.map(createWidgetOptions) }],
    withPickerResources,
  ]);
