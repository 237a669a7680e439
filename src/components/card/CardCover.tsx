import type { ReactElement } from 'react';

import { DrawingView } from '@/art/DrawingView';
import { drawCardCover } from '@/art/pack/cardCover';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';

const COVER = drawCardCover();

/** A face-down card. */
export function CardCover({ width }: { width: number }): ReactElement {
  return <DrawingView drawing={COVER} width={width} height={width * CARD_HEIGHT_RATIO} />;
}
