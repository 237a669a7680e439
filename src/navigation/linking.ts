import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { LINK_PREFIX } from '@/domain/links/appLinks';
import type { Notifier } from '@/services/notifier';

import type { RootStackParamList } from './routes';

/** Routes widget links and notification taps to screens, also from a cold start. */
export function createLinkingOptions(notifier: Notifier): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [LINK_PREFIX],
    config: {
      // A screen opened by a link has the tabs below it, so going back stays in the app.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Today: 'today',
            Sky: 'sky',
            Album: 'album',
            Season: 'season',
            Settings: 'settings',
          },
        },
        Onboarding: 'welcome',
        PlaceSearch: 'place',
        Pack: 'pack',
        CardDetail: 'card/:cardId',
        Fact: 'fact/:factId?',
        Explainer: 'explainer/:explainerId',
        EventDetail: 'event/:date/:eventId',
        Tonight: 'tonight',
        Privacy: 'privacy',
        Credits: 'credits',
      },
    },
    getInitialURL: () => notifier.consumeLaunchUrl() ?? Linking.getInitialURL(),
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromTaps = notifier.subscribeToTaps(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
