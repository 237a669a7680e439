import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { serializeDrawing } from '@/art/drawing/svgString';
import type { WidgetContent } from '@/domain/widgets/widgetSnapshot';

import { drawWidgetArt, type ArtFrame } from '../widgetArt';
import type { Tile } from './tile';

export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

const FONTS = {
  heading: { fontSize: 11, fontWeight: '500', letterSpacing: 0.3 },
  temperature: { fontSize: 40, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 13, fontWeight: '500' },
  detail: { fontSize: 12, fontWeight: '500' },
} satisfies Record<string, TextWidgetStyle>;

export function getLinkProps({ url, accessibilityLabel }: WidgetContent): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

interface WidgetTextProps {
  text: string;
  variant: keyof typeof FONTS;
  tile: Tile;
  maxLines?: number;
  style?: TextWidgetStyle;
}

/** Shrinks until it fits in `maxLines` and in the space that remains in its parent. */
export function WidgetText({
  text,
  variant,
  tile,
  maxLines = 1,
  style,
}: WidgetTextProps): ReactElement {
  const font = FONTS[variant];
  const scale = variant === 'temperature' ? tile.scale : tile.textScale;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      allowFontScaling={false}
      style={{
        ...font,
        fontSize: Math.round(font.fontSize * scale),
        color: tile.palette.text,
        adjustsFontSizeToFit: true,
        ...style,
      }}
    />
  );
}

export function ArtImage({ artKey, ...frame }: ArtFrame & { artKey: string }): ReactElement {
  const { width, height } = frame;
  return (
    <SvgWidget svg={serializeDrawing(drawWidgetArt(artKey, frame))} style={{ width, height }} />
  );
}

interface PillProps {
  text: string;
  tile: Tile;
  edge: 'top' | 'bottom';
}

/** A label in a left corner of its parent, legible over any art. */
export function Pill({ text, tile, edge }: PillProps): ReactElement {
  const { palette, scale } = tile;
  const justifyContent = edge === 'top' ? 'flex-start' : 'flex-end';
  return (
    <FlexWidget style={{ ...FILL_PARENT, justifyContent, padding: 10 * scale }}>
      <FlexWidget
        style={{
          backgroundColor: palette.scrim,
          borderRadius: 10 * scale,
          paddingHorizontal: 8 * scale,
          paddingVertical: 2.5 * scale,
        }}
      >
        <WidgetText text={text} variant="heading" tile={tile} />
      </FlexWidget>
    </FlexWidget>
  );
}
