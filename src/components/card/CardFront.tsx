import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';

import { CARD_HEIGHT, CARD_WIDTH } from '@/art/cards/cardArt';
import { DrawingView } from '@/art/DrawingView';
import { drawCardFace, type FaceLayout } from '@/art/pack/cardFace';
import type { FirstFind } from '@/domain/album/firstFind';
import type { Tier } from '@/domain/album/tier';
import { getRarityLevel, type CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { RARITY_COLORS, TIER_STYLES } from '@/styles/cardStyles';

import { Icon, type IconName } from '../Icon';
import { ArtText } from './ArtText';
import { formatCardNumber } from './describeCard';
import { fitFontSize } from '../fitFontSize';
import { THEME_ICONS } from './themeIcons';

const LAYOUT: FaceLayout = {
  margin: 42,
  scrimHeight: 200,
  diamondY: 647,
  diamondRadius: 7.5,
  diamondSpacing: 18,
};

const CONTENT_WIDTH = CARD_WIDTH - 2 * LAYOUT.margin;
const FOOTER_HEIGHT = 30;

export interface CardFrontProps {
  card: CardTemplate;
  tier: Tier;
  width: number;
  found?: FirstFind;
}

/** `scale` is the number of points per view box unit. */
type Scaled<Props> = Props & { scale: number };

function CardPill({ text, icon, scale }: Scaled<{ text: string; icon?: IconName }>): ReactElement {
  const pillStyle: ViewStyle = {
    height: 40 * scale,
    gap: 7 * scale,
    paddingHorizontal: 17 * scale,
    borderRadius: 20 * scale,
    backgroundColor: useTheme().isStrongContrast ? '#0B1020E6' : '#0B1020A6',
  };
  return (
    <View style={[styles.row, pillStyle]}>
      {icon && <Icon name={icon} size={22 * scale} color="#FFFFFF" />}
      <ArtText size={20 * scale} weight="medium">
        {text}
      </ArtText>
    </View>
  );
}

function CardFooter(props: Scaled<Pick<CardFrontProps, 'card' | 'found'>>): ReactElement {
  const { card, found, scale } = props;
  const { t, formatDate } = useLocalizer();
  const rarityStyle: TextStyle = {
    marginLeft: (getRarityLevel(card.rarity) * LAYOUT.diamondSpacing + 6) * scale,
    marginRight: 14 * scale,
    letterSpacing: 0.8 * scale,
    textTransform: 'uppercase',
  };
  const foundProps = { size: 18.5 * scale, weight: 'regular', color: '#DDE4EE' } as const;
  return (
    <View style={[styles.row, { height: FOOTER_HEIGHT * scale }]}>
      <ArtText size={18.5 * scale} color={RARITY_COLORS[card.rarity]} style={rarityStyle}>
        {t(`card.rarities.${card.rarity}`)}
      </ArtText>
      {found && (
        <View style={[styles.row, styles.found, { gap: 5 * scale }]}>
          <ArtText {...foundProps} style={styles.placeLabel}>
            {found.placeLabel}
          </ArtText>
          <ArtText {...foundProps} style={styles.date}>
            · {formatDate(found.date, 'dayMonthYear')}
          </ArtText>
        </View>
      )}
    </View>
  );
}

/** The front of a card, hidden from screen readers. `describeCard` names the control around it. */
export const CardFront = memo(function CardFront(props: CardFrontProps): ReactElement {
  const { card, tier, width, found } = props;
  const { t, formatContent } = useLocalizer();
  const face = useMemo(() => drawCardFace(card, tier, LAYOUT), [card, tier]);
  const scale = width / CARD_WIDTH;
  const title = formatContent(card, 'title');
  const titleSize = fitFontSize(title, { width: CONTENT_WIDTH, lineCount: 1, maxFontSize: 42 });
  const captionStyle: ViewStyle = {
    left: LAYOUT.margin * scale,
    bottom: (CARD_HEIGHT - LAYOUT.diamondY - FOOTER_HEIGHT / 2) * scale,
    width: CONTENT_WIDTH * scale,
    gap: 5 * scale,
  };
  return (
    <View aria-hidden style={{ width, height: CARD_HEIGHT * scale }}>
      <DrawingView drawing={face} />
      <View style={[styles.row, styles.header, { padding: 35 * scale }]}>
        <CardPill
          icon={THEME_ICONS[card.theme]}
          text={t(`card.themes.${card.theme}`)}
          scale={scale}
        />
        <CardPill text={formatCardNumber(card)} scale={scale} />
      </View>
      <View style={[styles.caption, captionStyle]}>
        <ArtText size={titleSize * scale} color={TIER_STYLES[tier].titleColor}>
          {title}
        </ArtText>
        <CardFooter card={card} found={found} scale={scale} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'space-between' },
  caption: { position: 'absolute' },
  found: { flex: 1, justifyContent: 'flex-end' },
  placeLabel: { flexShrink: 1 },
  date: { flexShrink: 0 },
});
