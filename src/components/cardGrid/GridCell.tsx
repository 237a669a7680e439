import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { getCardNumber } from '@/domain/cards/catalogue';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { CARD_HEIGHT_RATIO, CARD_RADIUS_RATIO } from '@/styles/cardStyles';
import type { Localizer } from '@/translations/localizer';

import { CardIllustration } from '../card/CardIllustration';
import { CardThumbnail } from '../card/CardThumbnail';
import { describeCard } from '../card/describeCard';
import { Touchable } from '../Touchable';
import { CardBadge } from './CardBadge';
import { CardSlot } from './CardSlot';
import type { CellFrame, GridItem, SelectItem } from './gridTypes';
import { Silhouette } from './Silhouette';
import { StaggeredMount } from './StaggeredMount';

function describeItem(localizer: Localizer, { card, tier, mark }: GridItem): string {
  const { t, formatContent } = localizer;
  if (!tier) {
    return t('album.missingCard', {
      title: formatContent(card, 'title'),
      number: getCardNumber(card),
    });
  }
  const description = describeCard(localizer, card, tier);
  return mark ? t(`album.markedCard.${mark}`, { description }) : description;
}

function CellPicture({ item, width }: { item: GridItem; width: number }): ReactElement {
  const { card, tier, mark, isTitleVisible } = item;
  if (!tier) {
    return (
      <CardSlot card={card} width={width} isTitleVisible={isTitleVisible}>
        <Silhouette artRef={card.artRef} />
      </CardSlot>
    );
  }
  if (mark === 'findAgain' || mark === 'notCounted') {
    return (
      <CardSlot card={card} width={width} isTitleVisible>
        <View style={styles.faded}>
          <CardIllustration artRef={card.artRef} />
        </View>
      </CardSlot>
    );
  }
  return <CardThumbnail card={card} tier={tier} width={width} />;
}

interface GridCellProps {
  item: GridItem;
  width: number;
  onSelect: SelectItem;
}

/** A change to one card of the album creates a new `item` for every cell. */
function arePropsEqual(
  { item: previousItem, ...previousProps }: GridCellProps,
  { item, ...props }: GridCellProps,
): boolean {
  return shallow(previousProps, props) && shallow(previousItem, item);
}

export const GridCell = memo(function GridCell(props: GridCellProps): ReactElement {
  const { item, width, onSelect } = props;
  const localizer = useLocalizer();
  const viewRef = useRef<View>(null);
  const frameRef = useRef<CellFrame>(undefined);
  const placeholderStyle: ViewStyle = {
    width,
    height: width * CARD_HEIGHT_RATIO,
    borderRadius: width * CARD_RADIUS_RATIO,
    backgroundColor: useTheme().colors.inset,
    // The cell is the touch target, so the paths of its picture need no hit testing.
    pointerEvents: 'none',
  };

  function measureFrame(): void {
    frameRef.current = undefined;
    viewRef.current?.measureInWindow((x, y) => {
      frameRef.current = { x, y, width };
    });
  }

  /** Does not wait for `measureFrame`, which a screen reader's activation can skip. */
  function selectItem(): void {
    onSelect(item, frameRef.current);
    frameRef.current = undefined;
  }

  return (
    <Touchable label={describeItem(localizer, item)} onPressIn={measureFrame} onPress={selectItem}>
      <View ref={viewRef} collapsable={false} style={placeholderStyle}>
        <StaggeredMount>
          <CellPicture item={item} width={width} />
          {item.mark && <CardBadge mark={item.mark} />}
        </StaggeredMount>
      </View>
    </Touchable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  faded: { flex: 1, opacity: 0.4 },
});
