import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import type { MessageContent, WidgetContent } from '@/domain/widgets/widgetSnapshot';

import { CardView } from './CardView';
import { MascotView } from './MascotView';
import { MessageTexts, type MessageViewProps } from './MessageTexts';
import { FILL_PARENT, getLinkProps } from './primitives';
import type { Tile } from './tile';
import { SceneBackdrop, WeatherView } from './WeatherView';

/** The width of the content beside a panel, at a `scale` of 1. */
const CONTENT_COLUMN_WIDTH = 148;

function Panel({ content, tile }: MessageViewProps): ReactElement {
  const { palette, scale } = tile;
  return (
    <FlexWidget
      {...getLinkProps(content)}
      style={{
        flex: 1,
        width: 0,
        marginVertical: 10 * scale,
        marginRight: 10 * scale,
        paddingHorizontal: 12 * scale,
        paddingVertical: 10 * scale,
        borderRadius: 14 * scale,
        backgroundColor: palette.scrim,
      }}
    >
      <MessageTexts hasHeading content={content} tile={tile} />
    </FlexWidget>
  );
}

interface TileViewProps {
  content: WidgetContent;
  panelContent?: MessageContent;
  tile: Tile;
}

export function TileView({ content, panelContent, tile }: TileViewProps): ReactElement {
  const { width, height, palette, scale } = tile;
  const contentTile = panelContent ? { ...tile, width: CONTENT_COLUMN_WIDTH * scale } : tile;
  const { backgroundTop: from, backgroundBottom: to } = palette;
  return (
    <OverlapWidget
      style={{ width, height, backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' } }}
    >
      {content.layout === 'weather' && <SceneBackdrop content={content} tile={tile} />}
      <FlexWidget style={{ ...FILL_PARENT, flexDirection: 'row' }}>
        {content.layout === 'weather' && <WeatherView content={content} tile={contentTile} />}
        {content.layout === 'card' && <CardView content={content} tile={contentTile} />}
        {content.layout === 'mascot' && <MascotView content={content} tile={contentTile} />}
        {panelContent && <Panel content={panelContent} tile={tile} />}
      </FlexWidget>
    </OverlapWidget>
  );
}
