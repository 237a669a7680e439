import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { CardGrid, type CardGridHandle, type CardGridProps } from '@/components/cardGrid/CardGrid';
import type { SelectItem } from '@/components/cardGrid/gridTypes';
import type { CardTemplate } from '@/domain/cards/cardTemplate';

import { SilhouetteSheet } from './SilhouetteSheet';

interface CardGalleryProps extends Omit<CardGridProps, 'onSelect' | 'ref'> {
  gridRef: RefObject<CardGridHandle | null>;
}

/** The grid of the album and the season book: a card opens its detail, a silhouette its hint. */
export function CardGallery({ gridRef, ...gridProps }: CardGalleryProps): ReactElement {
  const navigation = useNavigation();
  const [missingCard, setMissingCard] = useState<CardTemplate | null>(null);
  useScrollToTop(gridRef);

  const openItem = useCallback<SelectItem>(
    ({ card, tier }, origin) => {
      Keyboard.dismiss();
      if (tier) navigation.navigate('CardDetail', { cardId: card.id, origin });
      else setMissingCard(card);
    },
    [navigation],
  );

  return (
    <>
      <CardGrid ref={gridRef} onSelect={openItem} {...gridProps} />
      {missingCard && <SilhouetteSheet card={missingCard} onClose={() => setMissingCard(null)} />}
    </>
  );
}
