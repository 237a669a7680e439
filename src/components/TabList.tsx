import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no accessibility trait for the `tablist` role. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls with the `tab` role. View flattening would detach them from it. */
export function TabList(viewProps: ViewProps): ReactElement {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
