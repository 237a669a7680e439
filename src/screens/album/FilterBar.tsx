import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import { layoutStyles } from '@/components/layoutStyles';
import type { AlbumFilter } from '@/domain/album/albumFilter';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { FilterChip } from './FilterChip';

const FADE_WIDTH = spacing.lg;

interface FilterBarProps extends PropsWithChildren {
  filter: AlbumFilter;
  onChange(filter: AlbumFilter): void;
}

/** The three filter chips, which scroll sideways if they do not fit, followed by `children`. */
export function FilterBar({ children, ...chipProps }: FilterBarProps): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View style={[layoutStyles.column, styles.bar]}>
      <View style={layoutStyles.fill}>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          scrollsToTop={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <FilterChip criterion="theme" {...chipProps} />
          <FilterChip criterion="rarity" {...chipProps} />
          <FilterChip criterion="tier" {...chipProps} />
        </ScrollView>
        <LinearGradient
          colors={[setAlpha(background, 0), background]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fade}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: FADE_WIDTH },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
