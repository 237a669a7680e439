import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Returns a function that animates the surrounding sheet closed and then calls its `onClose`. */
export function useCloseSheet(): () => void {
  const { close } = useBottomSheet();
  return () => close();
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
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void => (isReducedMotion ? onClose() : sheetRef.current?.close());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReducedMotion ? 'fade' : 'none'}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView onAccessibilityEscape={closeSheet}>
        <BottomSheet
          ref={sheetRef}
          enablePanDownToClose
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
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
                  <AppText role="heading" variant="subheadline" maxFontScale={1.4}>
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="detail" color="textMuted">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
              </View>
              {children}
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
