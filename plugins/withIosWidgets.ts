import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { WIDGET_NAMES } from '@/domain/widgets/widgetSnapshot';
import { WIDGET_FAMILIES } from '@/widgets/ios/widgetFamilies';

import { PICKER_TEXTS } from './pickerTexts';
import { withIosWidgetResources } from './withIosWidgetResources';

export const withIosWidgets: ConfigPlugin = (config) => {
  const appIdentifier = config.ios?.bundleIdentifier;
  const options = {
    bundleIdentifier: `${appIdentifier}.widgets`,
    groupIdentifier: `group.${appIdentifier}`,
    widgets: WIDGET_NAMES.map((name) => ({
      name,
      displayName: PICKER_TEXTS.en[name].name,
      description: PICKER_TEXTS.en[name].description,
      ios: { supportedFamilies: WIDGET_FAMILIES[name], contentMarginsDisabled: true },
    })),
  };
  // The resources are listed first, so they are added after `expo-widgets` has created the target.
  return withPlugins(config, [withIosWidgetResources, ['expo-widgets', options]]);
};
