import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { MessageContent } from '@/domain/widgets/widgetSnapshot';

import { WidgetText } from './primitives';
import { MARGIN, type Tile } from './tile';

/** The fraction of a wide tile that its art occupies. */
const WIDE_ART_FRACTION = 0.41;
const WIDE_TEXT_SCALE = 1.2;

export interface MessageViewProps {
  content: MessageContent;
  tile: Tile;
}

interface MessageTextsProps extends MessageViewProps {
  hasHeading?: boolean;
  textAlign?: 'left' | 'center';
  style?: FlexWidgetStyle;
}

export function getWideArtWidth({ width }: Tile): number {
  return Math.round(width * WIDE_ART_FRACTION);
}

export function MessageTexts({
  content,
  tile,
  hasHeading = false,
  textAlign = 'left',
  style,
}: MessageTextsProps): ReactElement {
  const { palette, scale } = tile;
  return (
    <FlexWidget style={{ width: 'match_parent', ...style }}>
      {hasHeading && (
        <WidgetText
          text={content.heading}
          variant="heading"
          tile={{ ...tile, textScale: scale }}
          style={{ color: palette.accent, marginBottom: 3 * scale }}
        />
      )}
      {content.paragraphs.map((paragraph) => (
        <WidgetText
          key={paragraph.text}
          {...paragraph}
          tile={tile}
          style={{
            width: 'match_parent',
            textAlign,
            color: paragraph.variant === 'detail' ? palette.accent : palette.text,
          }}
        />
      ))}
    </FlexWidget>
  );
}

/** The column beside the art of a wide tile. */
export function WideTexts({
  content,
  tile,
  style,
}: MessageViewProps & { style: FlexWidgetStyle }): ReactElement {
  return (
    <MessageTexts
      hasHeading
      content={content}
      tile={{ ...tile, textScale: Math.max(tile.textScale, tile.scale * WIDE_TEXT_SCALE) }}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        justifyContent: 'center',
        padding: MARGIN * tile.scale,
        ...style,
      }}
    />
  );
}
