import { useMemo, type ReactElement } from 'react';

import { composeSilhouette } from '@/art/cards/cardArt';
import { loadCardArt } from '@/art/cards/loadCardArt';
import { DrawingView } from '@/art/DrawingView';
import { useTheme } from '@/hooks/useTheme';

/** The subject of a card in one flat color. It fills its parent. */
export function Silhouette({ artRef }: { artRef: string }): ReactElement {
  const color = useTheme().colors.silhouette;
  const drawing = useMemo(() => composeSilhouette(loadCardArt(artRef), color), [artRef, color]);
  return <DrawingView drawing={drawing} />;
}
