import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { VisibilityContext } from '@/hooks/useLoopProgress';
import { createThemedStyles } from '@/hooks/useTheme';
import {
  durationsMs,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  textVariants,
} from '@/styles/tokens';

import { AppText } from './AppText';
import { fitFontSize } from './fitFontSize';
import { IconButton } from './IconButton';

/** The default spring settles long after the sheet is out of view, while `Modal` blocks touches. */
const ANIMATION_CONFIG = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

const CloseSheetContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the surrounding sheet as its close button does. */
export function useCloseSheet(): () => void {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet must be called inside Sheet');
  return closeSheet;
}

const MAX_TITLE_FONT_SCALE = 1.4;

/** Limits the font scale so that no word of `title` is broken beside the close button. */
function getMaxTitleScale(title: string, contentWidth: number): number {
  const { fontSize } = textVariants.subheadline;
  const width = contentWidth - MIN_TOUCH_TARGET - spacing.md;
  const box = { width, lineCount: 1, maxFontSize: fontSize * MAX_TITLE_FONT_SCALE } as const;
  return Math.min(...title.split(' ').map((word) => fitFontSize(word, box))) / fontSize;
}

/** Hidden from screen readers, which use the close button; the library's label is English only. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function Background(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClose(): void;
}

/**
 * A scrolling bottom sheet that opens when it is mounted. `Modal` confines screen reader focus to
 * it and routes Android's back gesture to it.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const { isReducedMotion } = useDisplay();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxTitleScale = getMaxTitleScale(title, useContentWidth());
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void => (isReducedMotion ? onClose() : sheetRef.current?.close());
  const isScreenVisible = use(VisibilityContext);

  // `Modal` would cover a screen that a notification or a widget opens.
  useEffect(() => {
    if (!isScreenVisible) onClose();
  }, [isScreenVisible, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReducedMotion ? 'fade' : 'none'}
      onRequestClose={closeSheet}
    >
      {/* Takes the initial keyboard focus; focusing a control that is sliding in would scroll the sheet. */}
      <GestureHandlerRootView tabIndex={-1} collapsable={false} onAccessibilityEscape={closeSheet}>
        <BottomSheet
          // The library can keep its old offset after a resize, which leaves the sheet off screen.
          key={`${width}x${height}`}
          ref={sheetRef}
          enablePanDownToClose
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          animateOnMount={!isReducedMotion}
          topInset={insets.top + spacing.xxl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="subheadline" maxFontScale={maxTitleScale}>
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="detail" color="textMuted" maxFontScale={MAX_TITLE_FONT_SCALE}>
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
              </View>
              <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.featured,
      borderTopRightRadius: radii.featured,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    handle: { alignItems: 'center', padding: spacing.sm },
    handleIndicator: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.silhouette },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
  }),
);
