import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/Icon';
import { radii } from '@/styles/tokens';

export function NewCardMark({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return (
    <View style={[styles.mark, style]}>
      <Icon name="sparkles" size={12} color="#422006" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: '#FCD34D',
  },
});
