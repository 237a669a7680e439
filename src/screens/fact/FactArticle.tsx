import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { THEME_ICONS } from '@/components/card/themeIcons';
import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { NimboSpeech } from '@/components/NimboSpeech';
import { Pill } from '@/components/Pill';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { getCard } from '@/domain/cards/catalogue';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/styles/tokens';

import { describeFactReason } from './describeFactReason';
import { FactHero } from './FactHero';
import type { AvailableFact } from './useFactState';

function FactBody({ text }: { text: string }): ReactElement {
  return useSettings().kidsMode ? (
    <NimboSpeech text={text} expression="excited" />
  ) : (
    <AppText size={17} color="textSecondary" maxFontScale={1.6}>
      {text}
    </AppText>
  );
}

/** `children` is the link to the fact's card. */
export function FactArticle(props: PropsWithChildren<AvailableFact>): ReactElement {
  const { fact, text, dailyFact, placeLabel, children } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { artRef, theme } = getCard(fact.cardId);
  const teaser = getFactTeaser(text);
  const body = text.slice(teaser.length).trim();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <FactHero artRef={artRef} />
      <View style={styles.pills}>
        <Pill
          icon={THEME_ICONS[theme]}
          text={t('fact.theme', { theme: t(`card.themes.${theme}`) })}
        />
        {fact.liveFormula !== null && (
          <Pill
            tone="success"
            icon="calculator"
            text={t('fact.computedFor', { place: placeLabel })}
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" size={22} maxFontScale={1.25}>
          {teaser}
        </AppText>
        {body !== '' && <FactBody text={body} />}
      </View>
      <SafetyNotice topic={fact.safetyTopic} />
      {children}
      <ListGroup>
        {dailyFact && (
          <InfoRow
            icon="bulb"
            tone="warning"
            title={t('fact.reasonTitle')}
            detail={describeFactReason(dailyFact, localizer)}
          />
        )}
        <InfoRow icon="library" title={t('fact.source')} detail={fact.source.name} />
      </ListGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  texts: { gap: spacing.md, paddingBottom: spacing.xs },
});
