import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { describeCard } from '@/components/card/describeCard';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { SafetyNotice } from '@/components/SafetyNotice';
import { Touchable } from '@/components/Touchable';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { durationsMs, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { useAwardTexts } from './useAwardTexts';
import { useElapsedTime } from './useElapsedTime';

function FactLink(): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const label = t('pack.reveal.readFact');
  return (
    <Touchable label={label} onPress={() => navigation.navigate('Fact')} style={styles.factLink}>
      <AppText weight="bold" color="primary" maxFontScale={1.5} style={styles.factLinkText}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={colors.primary} />
    </Touchable>
  );
}

/** What a revealed card changed in the album and why it was earned. It is announced on mount. */
export function AwardCaption({ award }: { award: AwardedCard }): ReactElement {
  const localizer = useLocalizer();
  const { isLargeText } = useDisplay();
  const { headline, reason, newRecords, safetyTopic } = useAwardTexts(award);
  const elapsedMs = useElapsedTime({ durationMs: durationsMs.normal, isStarted: true });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: elapsedMs.get() / durationsMs.normal }));
  const description = describeCard(localizer, award.card, award.tier);
  const safetyLines = safetyTopic ? [localizer.t(`common.safety.${safetyTopic}`)] : [];
  useAnnouncement([description, headline, reason, ...newRecords, ...safetyLines].join('\n'));

  return (
    <Animated.View style={[styles.caption, fadeStyle]}>
      <View style={styles.lines}>
        <AppText role="heading" variant="headline" size={22} align="center" maxFontScale={1.35}>
          {headline}
        </AppText>
        {/* The lettering on the card does not follow the font scale. */}
        {isLargeText && (
          <AppText weight="medium" align="center" maxFontScale={1.6}>
            {localizer.formatContent(award.card, 'title')} ·{' '}
            {localizer.t(`card.rarities.${award.card.rarity}`)}
          </AppText>
        )}
        <AppText align="center" maxFontScale={1.6}>
          {reason}
        </AppText>
        {award.factId !== undefined && <FactLink />}
      </View>
      {(award.previousTier || newRecords.length > 0) && (
        <View style={styles.lines}>
          {award.previousTier && (
            <Pill
              icon="eye"
              text={localizer.t('pack.reveal.sightings', { sightings: award.sightings })}
            />
          )}
          {newRecords.map((text) => (
            <Pill key={text} icon="trophy" tone="success" text={text} />
          ))}
        </View>
      )}
      <SafetyNotice topic={safetyTopic} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.sm },
  lines: { alignItems: 'center', gap: spacing.xs },
  factLink: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  factLinkText: { flexShrink: 1 },
});
