import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlbumFilter } from '@/domain/album/albumFilter';
import { spacing } from '@/styles/tokens';

import { FilterChip } from './FilterChip';

interface FilterBarProps extends PropsWithChildren {
  filter: AlbumFilter;
  onChange(filter: AlbumFilter): void;
}

/** The three filter chips, which wrap, with `children` at the end of the last line. */
export function FilterBar({ children, ...chipProps }: FilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <FilterChip criterion="theme" {...chipProps} />
      <FilterChip criterion="rarity" {...chipProps} />
      <FilterChip criterion="tier" {...chipProps} />
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  end: { marginLeft: 'auto' },
});
