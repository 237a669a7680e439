import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import type { HourColumn, WeatherContent } from '@/domain/widgets/widgetSnapshot';

import { ArtImage, FILL_PARENT, Pill, WidgetText } from './primitives';
import { isWide, MARGIN, type Tile } from './tile';

interface WeatherViewProps {
  content: WeatherContent;
  tile: Tile;
}

/** The top margin and the temperature, and the two lines that follow the text size. */
function getTextHeight({ scale, textScale }: Tile): number {
  return 56 * scale + 38 * textScale;
}

export function SceneBackdrop({ content, tile }: WeatherViewProps): ReactElement {
  const { width, height, palette } = tile;
  return (
    <OverlapWidget style={FILL_PARENT}>
      <ArtImage
        artKey={content.artKey}
        width={width}
        height={height}
        textHeight={getTextHeight(tile)}
      />
      <FlexWidget style={{ ...FILL_PARENT, backgroundColor: palette.sceneOverlay }} />
    </OverlapWidget>
  );
}

function Conditions({ content, tile }: WeatherViewProps): ReactElement {
  const { scale } = tile;
  const rowStyle = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
  return (
    <FlexWidget style={{ flex: 1, width: 0 }}>
      <WidgetText text={content.heading} variant="title" tile={tile} />
      <FlexWidget style={{ ...rowStyle, marginVertical: -5 * scale }}>
        <WidgetText text={content.temperature} variant="temperature" tile={tile} />
        <FlexWidget style={{ marginLeft: 6 * scale }}>
          {content.extremes.map((text) => (
            <WidgetText key={text} text={text} variant="detail" tile={tile} />
          ))}
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={rowStyle}>
        <ArtImage artKey={content.symbolKey} width={18 * scale} height={18 * scale} />
        <WidgetText
          text={content.condition}
          variant="body"
          tile={tile}
          style={{ marginLeft: 4 * scale }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function UpcomingHour({ column, tile }: { column: HourColumn; tile: Tile }): ReactElement {
  const { scale } = tile;
  return (
    <FlexWidget
      style={{ width: 42 * scale, alignItems: 'center', marginTop: 3 * scale, flexGap: 5 * scale }}
    >
      <WidgetText text={column.hour} variant="detail" tile={tile} />
      <ArtImage artKey={column.symbolKey} width={28 * scale} height={28 * scale} />
      <WidgetText text={column.temperature} variant="title" tile={tile} />
    </FlexWidget>
  );
}

export function WeatherView({ content, tile }: WeatherViewProps): ReactElement {
  const { width, height, scale } = tile;
  const columns = isWide(tile) ? content.upcomingHours : [];
  return (
    <OverlapWidget style={{ width, height }}>
      <FlexWidget
        style={{
          ...FILL_PARENT,
          flexDirection: 'row',
          paddingTop: 12 * scale,
          paddingLeft: MARGIN * scale,
          paddingRight: 10 * scale,
        }}
      >
        <Conditions content={content} tile={tile} />
        {columns.map((column, index) => (
          <UpcomingHour key={index} column={column} tile={tile} />
        ))}
      </FlexWidget>
      {content.staleLabel && <Pill text={content.staleLabel} tile={tile} edge="bottom" />}
    </OverlapWidget>
  );
}
