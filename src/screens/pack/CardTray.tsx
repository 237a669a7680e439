import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardCover } from '@/components/card/CardCover';
import { CardThumbnail } from '@/components/card/CardThumbnail';
import { TabList } from '@/components/TabList';
import { Touchable } from '@/components/Touchable';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

const CARD_WIDTH = 48;

interface CardTrayProps {
  awards: AwardedCard[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Every card of the pack in miniature. */
export function CardTray({ awards, selectedIndex, onSelect }: CardTrayProps): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { colors } = useTheme();
  return (
    <TabList style={styles.tray}>
      {awards.map(({ slot, card, tier, isRevealed }, index) => (
        <Touchable
          key={slot}
          role="tab"
          aria-selected={index === selectedIndex}
          label={`${t(`pack.slots.${slot}`)}: ${isRevealed ? formatContent(card, 'title') : t('pack.reveal.faceDown')}`}
          onPress={() => onSelect(index)}
          style={[styles.card, index === selectedIndex && { borderColor: colors.primary }]}
        >
          {isRevealed ? (
            <CardThumbnail card={card} tier={tier} width={CARD_WIDTH} />
          ) : (
            <CardCover width={CARD_WIDTH} />
          )}
        </Touchable>
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, marginTop: 'auto' },
  card: { padding: 2, borderWidth: 2, borderRadius: radii.small, borderColor: 'transparent' },
});
