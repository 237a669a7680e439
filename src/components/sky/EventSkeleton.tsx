import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/styles/tokens';

import { Skeleton } from '../Skeleton';
import { Surface } from '../Surface';
import { EVENT_THUMBNAIL_SIZE } from './EventThumbnail';

/** The placeholder for one event row. */
export function EventSkeleton(): ReactElement {
  return (
    <Surface style={styles.row}>
      <Skeleton
        width={EVENT_THUMBNAIL_SIZE}
        height={EVENT_THUMBNAIL_SIZE}
        borderRadius={radii.button}
      />
      <View style={styles.lines}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
