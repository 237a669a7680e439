import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Expression } from '@/art/mascot/expressions';
import { Nimbo } from '@/art/mascot/Nimbo';
import type { Outfit } from '@/domain/weather/outfit';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';

const TAIL_RADIUS = 4;

/** At the default text size, a narrower row would break a long German word. */
const MIN_ROW_WIDTH = 310;

interface NimboSpeechProps {
  text: string;
  expression?: Expression;
  outfit?: Outfit;
}

/** The mascot with a speech bubble beside it, or below it if the row would be too narrow. */
export function NimboSpeech({ text, expression, outfit }: NimboSpeechProps): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useDisplay();
  const isStacked = useContentWidth() < MIN_ROW_WIDTH * fontScale;
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('mascot.says')}: ${text}`}
      style={[styles.speech, !isStacked && styles.row]}
    >
      <View style={isStacked && styles.mascotAbove}>
        <Nimbo size={104} expression={expression} outfit={outfit} />
      </View>
      <View style={[styles.bubble, isStacked ? styles.bubbleBelow : styles.bubbleBeside]}>
        <AppText weight="medium" maxFontScale={1.7}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    speech: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    mascotAbove: { alignSelf: 'flex-start' },
    bubble: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.featured,
      backgroundColor: colors.primarySurface,
    },
    bubbleBeside: { flex: 1, alignSelf: 'center', borderBottomLeftRadius: TAIL_RADIUS },
    bubbleBelow: { borderTopLeftRadius: TAIL_RADIUS },
  }),
);
