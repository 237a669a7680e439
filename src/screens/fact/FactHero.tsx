import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_HEIGHT, CARD_WIDTH } from '@/art/cards/cardArt';
import { CardIllustration } from '@/components/card/CardIllustration';
import { useContentWidth } from '@/hooks/useDisplay';
import { radii } from '@/styles/tokens';

/** The band of a card's illustration that contains its subject, in view box units. */
const CROP_TOP = 90;
const CROP_HEIGHT = 470;

export const HERO_ASPECT_RATIO = CARD_WIDTH / CROP_HEIGHT;

export function FactHero({ artRef }: { artRef: string }): ReactElement {
  const scale = useContentWidth() / CARD_WIDTH;
  return (
    <View style={[styles.frame, { height: CROP_HEIGHT * scale }]}>
      <View style={{ height: CARD_HEIGHT * scale, marginTop: -CROP_TOP * scale }}>
        <CardIllustration artRef={artRef} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.featured, overflow: 'hidden' },
});
