import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { setAlpha } from '@/art/drawing';
import type { WidgetColor } from '@/domain/widgets/widgetSnapshot';

import { getWideArtWidth, MessageTexts, WideTexts, type MessageViewProps } from './MessageTexts';
import { ArtImage, FILL_PARENT, Pill } from './primitives';
import { isWide, MARGIN } from './tile';

const FADE_LENGTH = 36;

function createFadeStyle(
  color: WidgetColor,
  orientation: 'BOTTOM_TOP' | 'LEFT_RIGHT',
): FlexWidgetStyle {
  const backgroundGradient = { from: color, to: setAlpha(color, 0) as WidgetColor, orientation };
  return { ...FILL_PARENT, backgroundGradient };
}

function NarrowCard({ content, tile }: MessageViewProps): ReactElement {
  const { width, height, palette, scale } = tile;
  return (
    <OverlapWidget style={{ width, height }}>
      <ArtImage artKey={content.artKey} width={width} height={height} />
      <FlexWidget style={{ ...FILL_PARENT, justifyContent: 'flex-end' }}>
        <FlexWidget
          style={{ ...createFadeStyle(palette.scrim, 'BOTTOM_TOP'), height: FADE_LENGTH * scale }}
        />
        <MessageTexts
          content={content}
          tile={tile}
          style={{
            backgroundColor: palette.scrim,
            paddingLeft: MARGIN * scale,
            paddingRight: 10 * scale,
            paddingBottom: 12 * scale,
          }}
        />
      </FlexWidget>
      <Pill text={content.heading} tile={tile} edge="top" />
    </OverlapWidget>
  );
}

function WideCard({ content, tile }: MessageViewProps): ReactElement {
  const { width, height, palette, scale } = tile;
  const artWidth = getWideArtWidth(tile);
  return (
    <FlexWidget style={{ width, height, flexDirection: 'row' }}>
      <WideTexts content={content} tile={tile} style={{ paddingRight: 4 * scale }} />
      <OverlapWidget style={{ width: artWidth, height }}>
        <ArtImage artKey={content.artKey} width={artWidth} height={height} />
        <FlexWidget
          style={{
            ...createFadeStyle(palette.backgroundTop, 'LEFT_RIGHT'),
            width: FADE_LENGTH * scale,
          }}
        />
      </OverlapWidget>
    </FlexWidget>
  );
}

export function CardView(props: MessageViewProps): ReactElement {
  return isWide(props.tile) ? <WideCard {...props} /> : <NarrowCard {...props} />;
}
