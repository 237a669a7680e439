import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { serializeDrawing } from '@/art/drawing/svgString';

import { drawWidgetArt } from '../widgetArt';
import { getWideArtWidth, MessageTexts, WideTexts, type MessageViewProps } from './MessageTexts';
import { FILL_PARENT } from './primitives';
import { isWide } from './tile';

/** The native image view centers the mascot in its parent and keeps its aspect ratio. */
function Mascot({ content, tile }: MessageViewProps): ReactElement {
  return (
    <SvgWidget svg={serializeDrawing(drawWidgetArt(content.artKey, tile))} style={FILL_PARENT} />
  );
}

function NarrowMascot(props: MessageViewProps): ReactElement {
  const { width, height, scale } = props.tile;
  return (
    <FlexWidget style={{ width, height, padding: 10 * scale, paddingTop: 6 * scale }}>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        <Mascot {...props} />
      </FlexWidget>
      <MessageTexts {...props} textAlign="center" style={{ paddingVertical: 2 * scale }} />
    </FlexWidget>
  );
}

function WideMascot(props: MessageViewProps): ReactElement {
  const { width, height, scale } = props.tile;
  return (
    <FlexWidget style={{ width, height, flexDirection: 'row', paddingLeft: 8 * scale }}>
      <FlexWidget
        style={{ width: getWideArtWidth(props.tile), height, paddingVertical: 8 * scale }}
      >
        <Mascot {...props} />
      </FlexWidget>
      <WideTexts {...props} style={{ paddingLeft: 8 * scale }} />
    </FlexWidget>
  );
}

export function MascotView(props: MessageViewProps): ReactElement {
  return isWide(props.tile) ? <WideMascot {...props} /> : <NarrowMascot {...props} />;
}
