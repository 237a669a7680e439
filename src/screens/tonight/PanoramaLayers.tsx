import { memo, useMemo, type ReactElement } from 'react';

import { DrawingView } from '@/art/DrawingView';
import { createFullPanorama, drawPanoramaTile, TILE_COUNT } from '@/art/skyView/panorama';
import { listSkyLabels, type SkyLabel } from '@/art/skyView/skyLabels';
import { SkyLabels } from '@/components/sky/SkyLabels';
import type { SkyScene } from '@/domain/skyView/skyScene';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';

import { PanoramaTile, type PanoramaGeometry } from './PanoramaTile';

const TILE_INDEXES = Array.from({ length: TILE_COUNT }, (_, index) => index);

/** Returns the labels of each tile, with bounds relative to that tile. */
function groupLabelsByTile(labels: SkyLabel[], tileWidth: number): SkyLabel[][] {
  return TILE_INDEXES.map((tileIndex) =>
    labels
      .filter(({ bounds: [x] }) => Math.floor(x / tileWidth) === tileIndex)
      .map(({ bounds: [x, ...rest], ...label }) => ({
        ...label,
        bounds: [x % tileWidth, ...rest],
      })),
  );
}

interface TilePictureProps {
  scene: SkyScene;
  height: number;
  tileIndex: number;
}

const TilePicture = memo(function TilePicture({
  scene,
  height,
  tileIndex,
}: TilePictureProps): ReactElement {
  const drawing = drawPanoramaTile(scene, height, tileIndex);
  return <DrawingView drawing={drawing} width={drawing.width} height={height} />;
});

/** The labels are a second layer of tiles, because a label can extend over the next drawing. */
export function PanoramaLayers({
  scene,
  ...geometry
}: PanoramaGeometry & { scene: SkyScene }): ReactElement {
  const { height } = geometry;
  const { t } = useLocalizer();
  const { fontScale } = useDisplay();
  const labelGroups = useMemo(() => {
    const view = createFullPanorama(scene, height);
    return groupLabelsByTile(
      listSkyLabels(view, { t, fontScale }),
      view.projection.width / TILE_COUNT,
    );
  }, [scene, height, t, fontScale]);

  return (
    <>
      {TILE_INDEXES.map((tileIndex) => (
        <PanoramaTile key={tileIndex} tileIndex={tileIndex} {...geometry}>
          <TilePicture scene={scene} height={height} tileIndex={tileIndex} />
        </PanoramaTile>
      ))}
      {labelGroups.map((labels, tileIndex) => (
        <PanoramaTile key={tileIndex} tileIndex={tileIndex} {...geometry}>
          <SkyLabels labels={labels} />
        </PanoramaTile>
      ))}
    </>
  );
}
