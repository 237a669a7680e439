import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Sky: undefined;
  Album: undefined;
  Season: undefined;
  Settings: undefined;
};

/** Parameters can come from an external link, so each screen validates its own. */
export type RootStackParamList = {
  Onboarding: undefined;
  PlaceSearch: { locationFailure?: 'denied' | 'unavailable' } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Pack: undefined;
  CardDetail: {
    cardId: string;
    /** The window frame of the tapped thumbnail, from which the card expands. */
    origin?: { x: number; y: number; width: number };
  };
  /** Without `factId`, the screen shows the fact of the day. */
  Fact: { factId?: string } | undefined;
  Explainer: { explainerId: string };
  /** `date` is the event's `packDate`. */
  EventDetail: { eventId: string; date: string };
  Tonight: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
