import type { Progress } from '@/domain/album/albumProgress';
import type { Tier } from '@/domain/album/tier';
import type { CardTemplate } from '@/domain/cards/cardTemplate';

import type { IconName } from '../Icon';

/** `findAgain` and `notCounted` mark a found card that does not count on a season page. */
export type CardMark = 'new' | 'counted' | 'findAgain' | 'notCounted';

export interface GridItem {
  card: CardTemplate;
  /** `undefined` for a card that has not been found, which is shown as a silhouette. */
  tier: Tier | undefined;
  mark?: CardMark;
  /** Whether a silhouette shows the card's title beside its number. */
  isTitleVisible?: boolean;
}

export interface GridHeading {
  icon: IconName;
  title: string;
  progress: Progress;
}

export interface GridSection {
  key: string;
  heading: GridHeading;
  items: GridItem[];
}

/** The position and width of a cell in window coordinates. */
export interface CellFrame {
  x: number;
  y: number;
  width: number;
}

export type SelectItem = (item: GridItem, frame: CellFrame | undefined) => void;
