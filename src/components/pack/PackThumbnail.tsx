import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawFoilPack, PACK_HEIGHT, PACK_WIDTH } from '@/art/pack/foilPack';

import { PackLettering } from './PackLettering';

const FOIL_PACK = drawFoilPack();

/** The sealed pack as a picture, hidden from screen readers. */
export function PackThumbnail({ width }: { width: number }): ReactElement {
  return (
    <View aria-hidden style={{ width, height: (width * PACK_HEIGHT) / PACK_WIDTH }}>
      <DrawingView drawing={FOIL_PACK} />
      <PackLettering width={width} />
    </View>
  );
}
