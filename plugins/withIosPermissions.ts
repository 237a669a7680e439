import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import appJson from '../app.json';

/**
 * Makes the English permission reasons the defaults, and removes the capabilities that libraries
 * add but the app does not use: push, Live Activities and background fetch.
 */
export const withIosPermissions: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    const infoPlist = mod.modResults;
    Object.assign(infoPlist, appJson.expo.locales.en.ios);
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter(
      (mode: string) => mode !== 'fetch',
    );
    return mod;
  });
};
