/** The development entry: fake weather, with device services on a phone and stand-ins in a browser. */
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Some device modules throw when a browser evaluates them. */
if (Platform.OS === 'web') {
  require('./startInBrowser');
} else {
  require('./startOnDevice');
}
