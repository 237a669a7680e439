import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { Nimbo } from '@/art/mascot/Nimbo';
import { drawForecastIllustration } from '@/art/onboarding/forecastIllustration';
import { CardFront } from '@/components/card/CardFront';
import { getCard } from '@/domain/cards/catalogue';

interface IllustrationProps {
  /** The width and height in points. */
  size: number;
}

export function ForecastIllustration({ size }: IllustrationProps): ReactElement {
  const drawing = useMemo(() => drawForecastIllustration(), []);
  return (
    <View style={styles.centered}>
      <DrawingView drawing={drawing} width={size} height={size} />
      <View style={[styles.overlay, { top: size * 0.32 }]}>
        <Nimbo size={size * 0.56} expression="excited" outfit="raincoat" />
      </View>
    </View>
  );
}

/** From back to front; `side` is -1 for left and 1 for right. */
const FAN_CARDS = [
  { cardId: 'wolf-moon', tier: 'base', side: -1 },
  { cardId: 'hoarfrost', tier: 'silver', side: 1 },
  { cardId: 'thunderstorm', tier: 'gold', side: 0 },
] as const;

export function CardsIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={[styles.centered, { height: size }]}>
      {FAN_CARDS.map(({ cardId, tier, side }) => {
        const transform = [
          { translateX: side * size * 0.28 },
          { translateY: Math.abs(side) * size * 0.05 },
          { rotate: `${side * 12}deg` },
        ];
        return (
          <View key={cardId} style={[styles.overlay, { transform }]}>
            <CardFront
              card={getCard(cardId)}
              tier={tier}
              width={size * (side === 0 ? 0.66 : 0.5)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
});
