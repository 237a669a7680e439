const { name, slug, scheme, version, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

// Expo CLI opens the installed development build by its scheme and identifier.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
