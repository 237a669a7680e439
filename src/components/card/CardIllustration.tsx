import type { ReactElement } from 'react';

import { DrawingView } from '@/art/DrawingView';
import { getIllustration } from '@/art/pack/illustrationCache';

/** A card's illustration without its frame. It fills its parent and is cropped around its center. */
export function CardIllustration({ artRef }: { artRef: string }): ReactElement {
  return <DrawingView drawing={getIllustration(artRef)} />;
}
