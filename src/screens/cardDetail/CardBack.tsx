import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import { AppText } from '@/components/AppText';
import { ArtText } from '@/components/card/ArtText';
import { CardIllustration } from '@/components/card/CardIllustration';
import { allowBreaksAfterHyphens, fitFontSize } from '@/components/fitFontSize';
import { layoutStyles } from '@/components/layoutStyles';
import type { OwnedCard } from '@/domain/album/album';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/state/useSettings';
import {
  CARD_FRAME_RATIO,
  CARD_HEIGHT_RATIO,
  CARD_RADIUS_RATIO,
  TIER_STYLES,
} from '@/styles/cardStyles';
import { spacing } from '@/styles/tokens';

import { RecordList } from './RecordList';
import { SightingSummary } from './SightingSummary';

/** How far the banner's crop lies above the illustration's center, in card widths. */
const CROP_OFFSET_RATIO = 0.17;

interface CardBackProps {
  card: CardTemplate;
  ownedCard: OwnedCard;
  width: number;
  /** Whether the back may grow beyond the height of the front to fit its text. */
  canGrow: boolean;
}

function BackHeader({ card, ownedCard, width }: CardBackProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale, isLargeText } = useDisplay();
  const title = allowBreaksAfterHyphens(useLocalizer().formatContent(card, 'title'));
  const titleSize = fitFontSize(title, {
    width: width * (1 - 2 * CARD_FRAME_RATIO) - 2 * spacing.lg,
    lineCount: isLargeText ? 2 : 1,
    maxFontSize: 24 * Math.min(fontScale, 1.4),
  });
  return (
    <>
      <View style={styles.banner}>
        <View style={styles.illustration}>
          <View style={[layoutStyles.fill, { marginBottom: -2 * CROP_OFFSET_RATIO * width }]}>
            <CardIllustration artRef={card.artRef} />
          </View>
        </View>
        <LinearGradient colors={[setAlpha(colors.card, 0), colors.card]} style={styles.fade} />
      </View>
      <ArtText
        role="heading"
        size={titleSize}
        color={TIER_STYLES[ownedCard.tier].titleColor}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </ArtText>
    </>
  );
}

export function CardBack(props: CardBackProps): ReactElement {
  const { card, ownedCard, width, canGrow } = props;
  const { formatContent } = useLocalizer();
  const { colors } = useTheme();
  const { kidsMode } = useSettings();
  const height = width * CARD_HEIGHT_RATIO;
  const frameStyle = {
    width,
    minHeight: height,
    maxHeight: canGrow ? undefined : height,
    padding: width * CARD_FRAME_RATIO,
    borderRadius: width * CARD_RADIUS_RATIO,
  };
  const faceStyle = {
    borderRadius: frameStyle.borderRadius - frameStyle.padding,
    backgroundColor: colors.card,
  };
  return (
    <LinearGradient
      colors={TIER_STYLES[ownedCard.tier].frameColors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={frameStyle}
    >
      <View style={[styles.face, faceStyle]}>
        <BackHeader {...props} />
        <View style={styles.content}>
          <AppText variant="detail" color="textSecondary" maxFontScale={1.7}>
            {formatContent(card, kidsMode ? 'kidsDescription' : 'description')}
          </AppText>
          <SightingSummary ownedCard={ownedCard} />
          <RecordList card={card} ownedCard={ownedCard} />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  banner: { flexGrow: 1, minHeight: 48, justifyContent: 'flex-end' },
  illustration: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 1, overflow: 'hidden' },
  fade: { height: spacing.xxxl },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
