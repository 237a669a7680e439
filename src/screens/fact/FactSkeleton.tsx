import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/layoutStyles';
import { Skeleton } from '@/components/Skeleton';
import { useContentWidth } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { radii, spacing } from '@/styles/tokens';

import { HERO_ASPECT_RATIO } from './FactHero';

export function FactSkeleton(): ReactElement {
  const { t } = useLocalizer();
  const heroHeight = useContentWidth() / HERO_ASPECT_RATIO;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('fact.loading')}
      style={[layoutStyles.column, styles.content]}
    >
      <Skeleton height={heroHeight} borderRadius={radii.featured} />
      <Skeleton height={22} width="40%" borderRadius={radii.round} />
      <Skeleton height={26} width="85%" />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
