import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { formatCardNumber } from '@/components/card/describeCard';
import { DetailScreen } from '@/components/DetailScreen';
import { NightBackdrop } from '@/components/NightBackdrop';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { findCard } from '@/domain/cards/catalogue';
import { useDisplay } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { useMarkCardViewed, useOwnedCards } from '@/state/useAlbum';

import { CardActions } from './CardActions';
import { CollectedFacts } from './CollectedFacts';
import { HeldCard } from './HeldCard';
import { MissingCard } from './MissingCard';
import { ShareImage } from './ShareImage';
import { useShareCard } from './useShareCard';

export function CardDetailScreen({ navigation, route }: ScreenProps<'CardDetail'>): ReactElement {
  const { cardId, origin } = route.params;
  const { t } = useLocalizer();
  const { isLargeText, isReducedMotion } = useDisplay();
  const scrollViewRef = useRef<ScrollView>(null);
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const markCardViewed = useMarkCardViewed();
  const { status: shareStatus, imageRef, startSharing } = useShareCard(cardId);
  const card = findCard(cardId);
  const ownedCard = useOwnedCards()[cardId];

  const shouldMarkViewed = isAfterFirstFrame && ownedCard?.isNew;
  useEffect(() => {
    if (shouldMarkViewed) void markCardViewed(cardId);
  }, [shouldMarkViewed, markCardViewed, cardId]);

  if (!card || !ownedCard) {
    return (
      <MissingCard
        card={card}
        onOpenAlbum={() => navigation.popTo('Tabs', { screen: 'Album' })}
        onGoBack={navigation.goBack}
      />
    );
  }
  // With large text the buttons stack, and as a fixed footer they would cover the card.
  const actions = <CardActions cardId={cardId} shareStatus={shareStatus} onShare={startSharing} />;
  return (
    <>
      {shareStatus === 'sharing' && <ShareImage ref={imageRef} card={card} ownedCard={ownedCard} />}
      <NightBackdrop>
        <DetailScreen
          title={`${t(`card.themes.${card.theme}`)} · ${formatCardNumber(card)}`}
          onDismiss={navigation.goBack}
          footer={!isLargeText && actions}
        >
          <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
            <HeldCard
              key={cardId}
              card={card}
              ownedCard={ownedCard}
              origin={origin}
              onFlip={() => scrollViewRef.current?.scrollTo({ y: 0, animated: !isReducedMotion })}
            />
            <SafetyNotice topic={card.safetyTopic} />
            {isAfterFirstFrame && ownedCard.factIds && (
              <CollectedFacts factIds={ownedCard.factIds} />
            )}
            {isLargeText && actions}
          </ScreenScrollView>
        </DetailScreen>
      </NightBackdrop>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
