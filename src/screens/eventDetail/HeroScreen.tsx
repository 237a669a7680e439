import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GROUND_COLOR } from '@/art/skyView/palette';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layoutStyles';
import { clamp } from '@/domain/numeric';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { durationsMs, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

export const TITLE_BAR_HEIGHT = MIN_TOUCH_TARGET + 2 * spacing.sm;

const HERO_HEIGHT_FRACTION = 0.36;
const MIN_HERO_HEIGHT = 250;

export interface HeroLayout {
  width: number;
  height: number;
  /** The height of the status bar and the title bar, which overlay the picture. */
  topInset: number;
}

interface HeroScreenProps extends PropsWithChildren {
  title: string;
  renderHero(layout: HeroLayout): ReactNode;
  /** Fixed above the home indicator. */
  footer: ReactNode;
  onBack(): void;
}

/** A scrolling screen under a full-bleed picture. The title bar fades in as the picture leaves. */
export function HeroScreen(props: HeroScreenProps): ReactElement {
  const { title, renderHero, footer, onBack, children } = props;
  const { t } = useLocalizer();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const topInset = insets.top + TITLE_BAR_HEIGHT;
  const height = Math.round(
    insets.top + clamp(window.height * HERO_HEIGHT_FRACTION, MIN_HERO_HEIGHT, window.width),
  );

  // A threshold, unlike an interpolation, leaves the title opaque or hidden at any resting offset.
  const collapseOffset = height - topInset - TITLE_BAR_HEIGHT;
  const isCollapsed = useSharedValue(false);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    isCollapsed.set(contentOffset.y > collapseOffset),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed.get() ? 1 : 0, { duration: durationsMs.fast }),
  }));
  const bottomInsetStyle = { paddingBottom: insets.bottom + spacing.sm };

  return (
    <View
      // A flattened view receives no escape gesture.
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={layoutStyles.fill}
    >
      <View style={[styles.titleBar, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.titleBarFill, fadeStyle]} />
        <View style={[layoutStyles.column, styles.titleRow]}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
          <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
            <AppText variant="heading" align="center" maxFontScale={1}>
              {title}
            </AppText>
          </Animated.View>
        </View>
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        style={layoutStyles.fill}
        contentContainerStyle={!footer && bottomInsetStyle}
      >
        <View style={{ height }}>{renderHero({ width: window.width, height, topInset })}</View>
        <View style={[layoutStyles.column, styles.content]}>{children}</View>
      </Animated.ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomInsetStyle]}>
          <View style={layoutStyles.column}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    titleBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    titleBarFill: {
      borderBottomWidth: 1,
      borderColor: colors.divider,
      backgroundColor: GROUND_COLOR,
    },
    titleRow: { height: TITLE_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, marginRight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
    content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  }),
);
