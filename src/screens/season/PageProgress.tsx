import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawMedal } from '@/art/seasons/medal';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import type { SeasonPage } from '@/domain/season/seasonPage';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';
import type { Localizer } from '@/translations/localizer';

import { CompletionRing, RING_SIZE } from './CompletionRing';

const MEDAL = drawMedal();

function describeStatus({ t, formatDate }: Localizer, page: SeasonPage): string {
  if (page.isComplete) return t('season.page.complete');
  if (page.status.kind === 'current') {
    return t('season.page.daysLeft', { count: page.status.daysLeft });
  }
  return t('season.page.ended', { date: formatDate(page.endDate, 'dayMonthYear') });
}

/** The summary of a page that has started. */
export function PageProgress({ page }: { page: SeasonPage }): ReactElement {
  const { collectedCount, completionShare, isComplete } = page;
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { isLargeText } = useDisplay();
  const name = t(`season.names.${page.name}`);
  const cardCount = t('season.page.cardCount', { collectedCount, totalCount: page.entries.length });
  const status = describeStatus(localizer, page);
  return (
    <View
      accessible
      role="group"
      aria-label={[name, formatQuantity(100 * completionShare, 'percent'), cardCount, status].join(
        ', ',
      )}
      style={isLargeText ? styles.column : styles.row}
    >
      {isComplete ? (
        <DrawingView drawing={MEDAL} width={RING_SIZE} height={RING_SIZE} />
      ) : (
        <CompletionRing share={completionShare} />
      )}
      <View style={!isLargeText && layoutStyles.fill}>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="detail" weight="medium">
          {cardCount}
        </AppText>
        <AppText
          variant="detail"
          weight={isComplete ? 'bold' : 'regular'}
          color={isComplete ? 'warning' : 'textSecondary'}
        >
          {status}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.sm },
});
