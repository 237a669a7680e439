import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { HEADING_LINE_COUNT, HEADING_MAX_FONT_SCALE } from './gridLayout';
import type { GridHeading } from './gridTypes';
import { ProgressBar } from './ProgressBar';

export const HeadingRow = memo(function HeadingRow(heading: GridHeading): ReactElement {
  const { icon, title, progress } = heading;
  const { t } = useLocalizer();
  const { colors } = useTheme();
  // Any larger font needs the width of the bar for the longest German title.
  const isStacked = useDisplay().fontScale > 1;
  return (
    <View
      accessible
      role="heading"
      aria-label={t('album.sectionProgress', { title, ...progress })}
      style={[styles.row, styles.fill]}
    >
      <Icon name={icon} size={22} color={colors.primaryGraphic} />
      <AppText
        variant="heading"
        maxFontScale={HEADING_MAX_FONT_SCALE}
        numberOfLines={HEADING_LINE_COUNT}
        style={styles.fill}
      >
        {title}
      </AppText>
      <View style={isStacked ? styles.stack : styles.row}>
        <ProgressBar progress={progress} width={isStacked ? 52 : 64} />
        <AppText
          variant="detail"
          weight="medium"
          color={progress.foundCount === progress.totalCount ? 'success' : 'textMuted'}
          maxFontScale={HEADING_MAX_FONT_SCALE}
        >
          {progress.foundCount}/{progress.totalCount}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
