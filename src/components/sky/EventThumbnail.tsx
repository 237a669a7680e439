import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_HEIGHT, CARD_WIDTH } from '@/art/cards/cardArt';
import { getCard } from '@/domain/cards/catalogue';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/styles/tokens';

import { CardIllustration } from '../card/CardIllustration';
import { StaggeredMount } from '../cardGrid/StaggeredMount';

export const EVENT_THUMBNAIL_SIZE = 64;

const SCALE = EVENT_THUMBNAIL_SIZE / CARD_WIDTH;

/** In card units. The subject of a sky card is in its upper part. */
const CROP_TOP = 55;

export function EventThumbnail({ event }: { event: SkyEvent }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.inset }]}>
      <StaggeredMount>
        <View style={styles.illustration}>
          <CardIllustration artRef={getCard(event.cardTemplateId).artRef} />
        </View>
      </StaggeredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: EVENT_THUMBNAIL_SIZE,
    height: EVENT_THUMBNAIL_SIZE,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  illustration: { height: CARD_HEIGHT * SCALE, marginTop: -CROP_TOP * SCALE },
});
