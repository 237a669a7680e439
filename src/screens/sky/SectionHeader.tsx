import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { EventSection } from '@/domain/skyView/eventList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { NewCardBadge } from './NewCardBadge';

interface SectionHeaderProps {
  sectionId: EventSection['id'];
  /** Whether to explain the mark on events that bring a new card. */
  hasLegend: boolean;
}

export function SectionHeader({ sectionId, hasLegend }: SectionHeaderProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" maxFontScale={1.6}>
          {t(`sky.sections.${sectionId}`)}
        </AppText>
        {hasLegend && (
          <View aria-hidden style={styles.legend}>
            <NewCardBadge />
            <AppText variant="caption" color="textMuted">
              {t('sky.newCard')}
            </AppText>
          </View>
        )}
      </View>
      {sectionId === 'routine' && (
        <AppText variant="detail" color="textMuted">
          {t('sky.routineNote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
