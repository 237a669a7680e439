import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/art/seasons/pageCanvas';
import { drawSeasonPage, PAGE_COLORS } from '@/art/seasons/seasonArt';
import { StaggeredMount } from '@/components/cardGrid/StaggeredMount';
import type { SeasonName } from '@/domain/season/season';
import type { SeasonPage } from '@/domain/season/seasonPage';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { TIER_STYLES } from '@/styles/cardStyles';
import { getTheme } from '@/styles/themes';
import { radii, spacing } from '@/styles/tokens';

import { PageCountdown } from './PageCountdown';
import { PageProgress } from './PageProgress';

const FRAME_WIDTH = 5;

function PageIllustration({ name }: { name: SeasonName }): ReactElement {
  const drawing = useMemo(() => drawSeasonPage(name), [name]);
  return <DrawingView drawing={drawing} />;
}

/** A page's illustration above its summary. A complete page has the frame of a gold card. */
export function PageBanner({ page }: { page: SeasonPage }): ReactElement {
  const nightTheme = getTheme('night', useTheme().isStrongContrast);
  const borderRadius = radii.featured - (page.isComplete ? FRAME_WIDTH : 0);
  const backgroundColor = PAGE_COLORS[page.name];
  const banner = (
    <View style={[styles.banner, { borderRadius, backgroundColor }]}>
      <View style={styles.illustration}>
        <StaggeredMount key={page.name}>
          <PageIllustration name={page.name} />
        </StaggeredMount>
      </View>
      <ThemeContext value={nightTheme}>
        <View style={[styles.summary, { backgroundColor }]}>
          {page.status.kind === 'upcoming' ? (
            <PageCountdown page={page} />
          ) : (
            <PageProgress page={page} />
          )}
        </View>
      </ThemeContext>
    </View>
  );

  if (!page.isComplete) return banner;
  // `LinearGradient` clips its own shadow on iOS.
  return (
    <View style={styles.glow}>
      <LinearGradient
        colors={TIER_STYLES.gold.frameColors}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.frame}
      >
        {banner}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_WIDTH, borderRadius: radii.featured },
  glow: { borderRadius: radii.featured, boxShadow: '0 2px 14px rgba(245, 158, 11, 0.4)' },
  banner: { overflow: 'hidden' },
  illustration: { aspectRatio: PAGE_WIDTH / PAGE_HEIGHT },
  // The overlap covers the antialiased bottom edge of the illustration.
  summary: { marginTop: -2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
