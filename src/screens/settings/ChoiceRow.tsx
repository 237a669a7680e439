import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/styles/tokens';

/** A segmented control under its visible label. `children` follow the control. */
export function ChoiceRow<Value extends string | number>({
  children,
  ...controlProps
}: PropsWithChildren<ComponentProps<typeof SegmentedControl<Value>>>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText weight="medium" maxFontScale={1.75}>
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
