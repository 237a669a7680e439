import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';
import { shallow } from 'zustand/vanilla/shallow';

import { clamp } from '@/domain/numeric';
import type { ColorScheme, WidgetContent, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

import { FILL_PARENT, getLinkProps } from './primitives';
import { isWide, type Tile } from './tile';
import { TileView } from './TileView';
import { MIN_WIDGET_SIZE_DP } from './widgetSizes';

/** The size in dp that the launcher gives the widget, and the system's text size. */
export interface WidgetViewport {
  width: number;
  height: number;
  fontScale: number;
}

/** The sizes in dp at which `Tile.scale` is 1. */
const DESIGN_SIZE = { narrowWidth: 150, wideWidth: 320, height: 158 };
const MAX_SCALE = 1.4;
const MIN_TEXT_SCALE = 0.87;
/** A widget cannot scroll or grow, so larger text would displace other text. */
const MAX_FONT_SCALE = 1.3;
const MIN_STACKED_HEIGHT = 280;
const CORNER_RADIUS = 22;

function computeTileGeometry(viewport: WidgetViewport, hasPanel: boolean): Omit<Tile, 'palette'> {
  // A launcher that has not measured the widget yet reports a size of 0.
  const width = Math.max(viewport.width, MIN_WIDGET_SIZE_DP);
  const height = Math.max(viewport.height, MIN_WIDGET_SIZE_DP);
  const designWidth =
    hasPanel || isWide({ width, height }) ? DESIGN_SIZE.wideWidth : DESIGN_SIZE.narrowWidth;
  const heightScale = height / DESIGN_SIZE.height;
  const scale = Math.min(width / designWidth, heightScale, MAX_SCALE);
  const textScale = Math.min(scale * clamp(viewport.fontScale, 1, MAX_FONT_SCALE), heightScale);
  return { width, height, scale, textScale: Math.max(textScale, MIN_TEXT_SCALE) };
}

/** The library serves widget bitmaps to every app on the phone, so they must not reveal the place. */
function anonymizeContent<Content extends WidgetContent>(content: Content): Content {
  return { ...content, ...content.anonymousTexts };
}

interface WidgetViewProps {
  snapshot: WidgetSnapshot;
  viewport: WidgetViewport;
  colorScheme: ColorScheme;
}

function WidgetView({ snapshot, viewport, colorScheme }: WidgetViewProps): ReactElement {
  const content = anonymizeContent(snapshot.content);
  const secondaryContent = snapshot.secondaryContent && anonymizeContent(snapshot.secondaryContent);
  const isStacked = secondaryContent !== undefined && viewport.height >= MIN_STACKED_HEIGHT;
  const panelContent = isStacked ? undefined : secondaryContent;
  const height = isStacked ? Math.ceil(viewport.height / 2) : viewport.height;
  const geometry = computeTileGeometry({ ...viewport, height }, panelContent !== undefined);
  const getTile = ({ palettes }: WidgetContent): Tile => ({
    ...geometry,
    palette: palettes[colorScheme],
  });

  return (
    <FlexWidget
      {...getLinkProps(content)}
      style={{ ...FILL_PARENT, borderRadius: CORNER_RADIUS, overflow: 'hidden' }}
    >
      <TileView content={content} panelContent={panelContent} tile={getTile(content)} />
      {isStacked && (
        <FlexWidget {...getLinkProps(secondaryContent)}>
          <TileView content={secondaryContent} tile={getTile(secondaryContent)} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  viewport: WidgetViewport,
): WidgetRepresentation {
  const light = <WidgetView snapshot={snapshot} viewport={viewport} colorScheme="light" />;
  const dark = <WidgetView snapshot={snapshot} viewport={viewport} colorScheme="dark" />;
  // Each variant is drawn to a bitmap, so an identical second one is omitted.
  const hasDarkVariant = [snapshot.content, snapshot.secondaryContent].some(
    (content) => content && !shallow(content.palettes.light, content.palettes.dark),
  );
  return hasDarkVariant ? { light, dark } : light;
}
