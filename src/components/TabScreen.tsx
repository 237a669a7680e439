import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth } from '@/hooks/useDisplay';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, spacing, textVariants } from '@/styles/tokens';

import { AppText } from './AppText';
import { fitFontSize } from './fitFontSize';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const ICON_SIZE = 28;
const CHEVRON_SIZE = 18;
/** The mean advance of a Roboto Bold glyph as a fraction of the font size, with a margin. */
const TITLE_CHARACTER_WIDTH_EM = 0.56;

interface TabScreenProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  /** One `IconButton`. */
  action?: ReactNode;
}

/** Reduces the font size so that a long `title` fits `width`; below the minimum size it wraps. */
function fitTitleSize(title: string, width: number): number {
  const fittingSize = fitFontSize(title, {
    width,
    lineCount: 1,
    maxFontSize: textVariants.display.fontSize,
    characterWidthEm: TITLE_CHARACTER_WIDTH_EM,
  });
  return Math.max(textVariants.subheadline.fontSize, fittingSize);
}

/** The frame of a tab: a fixed header above `children`. */
export function TabScreen(props: TabScreenProps): ReactElement {
  const { icon, title, subtitle, titleAction, action, children } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleWidth =
    useContentWidth() -
    (ICON_SIZE + spacing.sm) -
    (action ? MIN_TOUCH_TARGET + spacing.md : 0) -
    (titleAction ? CHEVRON_SIZE + spacing.sm : 0);

  const titles = (
    <>
      <View style={styles.titleRow}>
        <Icon name={icon} size={ICON_SIZE} color={colors.primaryGraphic} />
        <AppText
          role="heading"
          variant="display"
          size={fitTitleSize(title, titleWidth)}
          maxFontScale={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" size={CHEVRON_SIZE} color={colors.textMuted} />}
      </View>
      <AppText color="textMuted" maxFontScale={1.25}>
        {subtitle}
      </AppText>
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={[layoutStyles.column, styles.headerRow]}>
          {titleAction ? (
            <Touchable {...titleAction} pressedScale={0.98} style={layoutStyles.fill}>
              {titles}
            </Touchable>
          ) : (
            <View style={layoutStyles.fill}>{titles}</View>
          )}
          {action}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { paddingBottom: spacing.md, borderBottomWidth: 1, borderColor: colors.divider },
    headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flexShrink: 1 },
  }),
);
