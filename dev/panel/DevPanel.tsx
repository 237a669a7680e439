import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/styles/tokens';
import type { Runtime } from '@/usecases/runtime';

import { DevControls } from './DevControls';

/** A handle in the right screen margin that opens the dev controls. */
export function DevPanel({ runtime }: { runtime: Runtime }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        label="Open dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <Button
        variant="plain"
        icon="chevron-down"
        label="Close dev panel"
        onPress={() => setIsOpen(false)}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <DevControls runtime={runtime} />
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    width: 10,
    height: 56,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: '#F9731699',
  },
  panel: {
    position: 'absolute',
    top: '45%',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 -4px 24px rgba(2, 6, 23, 0.3)',
  },
  content: { paddingTop: 0, paddingBottom: 2 * spacing.xxxl },
});
