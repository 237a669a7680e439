import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardThumbnail } from '@/components/card/CardThumbnail';
import { describeCard } from '@/components/card/describeCard';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { Pill } from '@/components/Pill';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TouchableSurface } from '@/components/Surface';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { isQuietPack, PACK_READY_HOUR, type DailyPack } from '@/domain/pack/dailyPack';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { PackSubtitle } from './PackSubtitle';
import { useAwardTexts } from './useAwardTexts';

const MAX_THUMBNAIL_WIDTH = 140;

/** The padding of a row plus the width of the longest word in a card title. */
const ROW_TEXT_WIDTH = 220;

function AwardRow({ award }: { award: AwardedCard }): ReactElement {
  const { card, tier, slot } = award;
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const contentWidth = useContentWidth();
  const thumbnailWidth = Math.min(
    0.28 * contentWidth,
    contentWidth - ROW_TEXT_WIDTH,
    MAX_THUMBNAIL_WIDTH,
  );
  const navigation = useNavigation();
  const { headline, reason, safetyTopic } = useAwardTexts(award);
  const isNewOrUpgraded = award.sightings === 1 || award.previousTier !== undefined;
  return (
    <>
      <TouchableSurface
        label={[describeCard(localizer, card, tier), headline, reason].join('\n')}
        onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
        style={[styles.award, !isLargeText && styles.row]}
      >
        <CardThumbnail card={card} tier={tier} width={thumbnailWidth} />
        <View style={[styles.texts, !isLargeText && layoutStyles.fill]}>
          <AppText variant="label" color="primary">
            {localizer.t(`pack.slots.${slot}`)}
          </AppText>
          <AppText variant="heading" maxFontScale={1.4}>
            {localizer.formatContent(card, 'title')}
          </AppText>
          <AppText variant="detail" color="textSecondary" maxFontScale={1.7}>
            {reason}
          </AppText>
          <Pill
            text={headline}
            icon={isNewOrUpgraded ? 'sparkles' : 'eye'}
            tone={isNewOrUpgraded ? 'success' : 'neutral'}
          />
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={colors.textMuted} />
        </View>
      </TouchableSurface>
      <SafetyNotice topic={safetyTopic} />
    </>
  );
}

interface PackSummaryProps {
  pack: DailyPack;
  awards: AwardedCard[];
  onDone(): void;
  onClose(): void;
}

/** The cards of a pack whose reveal is complete. */
export function PackSummary({ pack, awards, onDone, onClose }: PackSummaryProps): ReactElement {
  const { t, formatHourOfDay } = useLocalizer();
  return (
    <DetailScreen
      title={t('pack.title')}
      dismissKind="close"
      onDismiss={onClose}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PackSubtitle pack={pack} />
        {isQuietPack(pack) && (
          <EmptyState
            expression="sleepy"
            badgeIcon="moon"
            tone="info"
            title={t('pack.quiet.title')}
            message={t('pack.quiet.message')}
          />
        )}
        {awards.map((award) => (
          <AwardRow key={award.slot} award={award} />
        ))}
        <AppText variant="detail" color="textMuted" align="center">
          {t('pack.nextPack', { time: formatHourOfDay(PACK_READY_HOUR) })}
        </AppText>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  award: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  chevron: { position: 'absolute', top: spacing.md, right: spacing.sm },
  texts: { alignItems: 'flex-start', gap: spacing.xs },
});
