import { useScrollToTop } from '@react-navigation/native';
import {
  createContext,
  use,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { VisibilityContext } from '@/hooks/useLoopProgress';
import { useTheme } from '@/hooks/useTheme';
import { useForecastRefresh } from '@/state/useForecast';
import { spacing } from '@/styles/tokens';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** A vertical range in the coordinates of the scrolling content. */
interface VerticalRange {
  y: number;
  height: number;
}

const UNMEASURED_RANGE: VerticalRange = { y: 0, height: Infinity };

function createViewportStore(): StoreApi<VerticalRange> {
  return createStore(() => UNMEASURED_RANGE);
}

const ViewportContext = createContext(createViewportStore());

/** The scrolling content of Today, with pull to refresh. */
export function TodayScrollView({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refreshForecast } = useForecastRefresh();
  const [viewport] = useState(createViewportStore);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      testID="today-scroll-view"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => viewport.setState({ y: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => viewport.setState({ height: nativeEvent.layout.height })}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshForecast}
          tintColor={colors.primaryGraphic}
          colors={[colors.primaryGraphic]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </ScreenScrollView>
  );
}

/** A direct child of `TodayScrollView` whose idle animation stops outside the viewport. */
export function AnimatedSection({ children }: PropsWithChildren): ReactElement {
  const [{ y, height }, setRange] = useState(UNMEASURED_RANGE);
  const isScreenVisible = use(VisibilityContext);
  const isInViewport = useStore(
    use(ViewportContext),
    (viewport) => y < viewport.y + viewport.height && viewport.y < y + height,
  );
  return (
    <View style={styles.section} onLayout={({ nativeEvent }) => setRange(nativeEvent.layout)}>
      <VisibilityContext value={isScreenVisible && isInViewport}>{children}</VisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
