import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawShareBackdrop } from '@/art/pack/shareBackdrop';
import { ArtText } from '@/components/card/ArtText';
import { CardFront } from '@/components/card/CardFront';
import { fitFontSize } from '@/components/fitFontSize';
import { PackThumbnail } from '@/components/pack/PackThumbnail';
import type { OwnedCard } from '@/domain/album/album';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppLinkUrl } from '@/state/useShareImage';
import { spacing } from '@/styles/tokens';

const CARD_WIDTH = 244;
const TEXT_BOX = { width: 320, lineCount: 1 } as const;

interface ShareImageProps {
  card: CardTemplate;
  ownedCard: OwnedCard;
  ref: Ref<View>;
}

/** The picture that is captured for sharing. Its parent must cover it. */
export function ShareImage({ card, ownedCard, ref }: ShareImageProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const linkText = useAppLinkUrl().replace(/^https:\/\//, '');
  const backdrop = useMemo(() => drawShareBackdrop(card.rarity), [card.rarity]);
  const foundText = `${ownedCard.firstPlaceLabel} · ${formatDate(ownedCard.firstFoundAt, 'dayMonthYear')}`;
  return (
    <View
      ref={ref}
      aria-hidden
      // Android removes a view that draws nothing itself, and a removed view cannot be captured.
      collapsable={false}
      testID="share-image"
      style={[styles.image, { width: backdrop.width, height: backdrop.height }]}
    >
      <DrawingView drawing={backdrop} style={StyleSheet.absoluteFill} />
      <View style={styles.content}>
        <CardFront card={card} tier={ownedCard.tier} width={CARD_WIDTH} />
        <ArtText size={fitFontSize(foundText, { ...TEXT_BOX, maxFontSize: 17 })}>
          {foundText}
        </ArtText>
      </View>
      <View style={styles.footer}>
        <PackThumbnail width={25} />
        <View>
          <ArtText size={18}>{t('pack.appName')}</ArtText>
          <ArtText
            size={fitFontSize(linkText, { ...TEXT_BOX, width: 290, maxFontSize: 13 })}
            weight="medium"
            color="#8FDBFD"
          >
            {linkText}
          </ArtText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  content: { flex: 1, alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xxxl },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
});
