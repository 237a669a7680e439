import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Link,
  Rectangle,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  shapes,
  unredacted,
  widgetAccentedRenderingMode,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  LockScreenContent,
  MessageContent,
  WeatherContent,
  WidgetContent,
  WidgetPalette,
  WidgetSnapshot,
} from '@/domain/widgets/widgetSnapshot';

/** WidgetKit passes `{}` for its placeholder and before the first timeline is stored. */
export type IosWidgetProps = Partial<Omit<WidgetSnapshot, 'time'>>;

type Alignment = Parameters<typeof frame>[0]['alignment'];
type FontOptions = Parameters<typeof font>[0];

/**
 * Lays out every widget in every family. The `widget` directive compiles this function to a string
 * that the extension evaluates, so it can reference only its parameters, its own declarations and
 * the exports of `@expo/ui`. The extension applies the modifiers of a `Text` twice, so padding and
 * backgrounds belong on a stack.
 */
export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const MARGIN = 14;
  const WIDE_ART_WIDTH = 138;
  const FADE_LENGTH = 36;
  const APP_NAME = 'Skyfolio';

  const FONTS = {
    heading: { textStyle: 'caption2', weight: 'semibold' },
    place: { textStyle: 'subheadline', weight: 'semibold' },
    temperature: { size: 42, weight: 'bold' },
    value: { textStyle: 'footnote', weight: 'semibold' },
    caption: { textStyle: 'caption', weight: 'medium' },
  } satisfies Record<string, FontOptions>;

  const PARAGRAPH_FONTS = {
    narrow: {
      title: { textStyle: 'subheadline', weight: 'bold' },
      body: FONTS.value,
      detail: FONTS.caption,
    },
    wide: {
      title: { textStyle: 'title3', weight: 'bold' },
      body: { textStyle: 'callout', weight: 'semibold' },
      detail: { textStyle: 'footnote', weight: 'medium' },
    },
  } satisfies Record<string, Record<string, FontOptions>>;

  const family = environment.widgetFamily;
  // These modes discard colors, so an opaque backdrop would hide the text.
  const isMonochrome =
    environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant';
  const colorScheme = isMonochrome || environment.colorScheme === 'dark' ? 'dark' : 'light';

  // Primitives

  function fillParent(alignment: Alignment): ModifierConfig {
    return frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment });
  }

  function fillWidth(alignment: Alignment): ModifierConfig {
    return frame({ minWidth: 0, maxWidth: Infinity, alignment });
  }

  function labelElement(label: string): ModifierConfig[] {
    return [accessibilityElement('ignore'), accessibilityLabel(label)];
  }

  function renderText(
    text: string,
    textFont: FontOptions,
    color: string,
    maxLines = 1,
  ): ReactElement {
    return (
      <Text
        key={text}
        modifiers={[
          font(textFont),
          foregroundStyle(color),
          lineLimit(maxLines),
          minimumScaleFactor(0.55),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderImage(
    assetName: string,
    contentMode: 'fit' | 'fill',
    imageFrame: ModifierConfig,
  ): ReactElement {
    return (
      <Image
        assetName={assetName}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('desaturated'),
          aspectRatio({ contentMode }),
          imageFrame,
          clipped(),
          accessibilityHidden(true),
        ]}
      />
    );
  }

  function renderGradient(colors: string[], direction: 'down' | 'right'): ReactElement {
    const startPoint = { x: 0, y: 0 };
    const endPoint = direction === 'down' ? { x: 0, y: 1 } : { x: 1, y: 0 };
    return (
      <Rectangle
        modifiers={[foregroundStyle({ type: 'linearGradient', colors, startPoint, endPoint })]}
      />
    );
  }

  function makeTransparent(color: string): string {
    return color.slice(0, 7) + '00';
  }

  function getScrim(palette: WidgetPalette): string {
    return isMonochrome ? '#FFFFFF24' : palette.scrim;
  }

  function renderPill(text: string, palette: WidgetPalette, alignment: Alignment): ReactElement {
    return (
      <HStack
        modifiers={[
          padding({ horizontal: 8, vertical: 3 }),
          background(getScrim(palette), shapes.capsule()),
          padding({ all: 10 }),
          fillParent(alignment),
        ]}
      >
        {renderText(text, FONTS.heading, palette.text)}
      </HStack>
    );
  }

  // Weather

  function renderSymbol(symbolKey: string, size: number): ReactElement {
    return renderImage(symbolKey, 'fit', frame({ width: size, height: size }));
  }

  function renderConditions(content: WeatherContent, color: string): ReactElement {
    return (
      <VStack alignment="leading" spacing={-3} modifiers={[fillWidth('leading')]}>
        {renderText(content.heading, FONTS.place, color)}
        <HStack spacing={6}>
          {renderText(content.temperature, FONTS.temperature, color)}
          <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
            {content.extremes.map((text) => renderText(text, FONTS.caption, color))}
          </VStack>
        </HStack>
        <HStack spacing={4}>
          {renderSymbol(content.symbolKey, 18)}
          {renderText(content.condition, FONTS.value, color)}
        </HStack>
      </VStack>
    );
  }

  function renderUpcomingHours(content: WeatherContent, color: string): ReactElement {
    return (
      <HStack spacing={0} modifiers={[padding({ top: 4 })]}>
        {content.upcomingHours.map((column, index) => (
          <VStack key={index} spacing={6} modifiers={[frame({ width: 42 })]}>
            {renderText(column.hour, FONTS.heading, color)}
            {renderSymbol(column.symbolKey, 28)}
            {renderText(column.temperature, FONTS.place, color)}
          </VStack>
        ))}
      </HStack>
    );
  }

  function renderWeather(content: WeatherContent, isWide: boolean): ReactElement {
    const palette = content.palettes[colorScheme];
    // Larger text would reach the bright part of the scene.
    return (
      <ZStack modifiers={[dynamicTypeSize({ max: 'xLarge' })]}>
        <HStack
          alignment="top"
          spacing={4}
          modifiers={[padding({ leading: MARGIN, trailing: 10, top: 12 }), fillParent('top')]}
        >
          {renderConditions(content, palette.text)}
          {isWide && renderUpcomingHours(content, palette.text)}
        </HStack>
        {content.staleLabel && renderPill(content.staleLabel, palette, 'bottomLeading')}
      </ZStack>
    );
  }

  // Messages

  function renderParagraphs(
    content: MessageContent,
    palette: WidgetPalette,
    width: 'narrow' | 'wide',
  ): ReactElement[] {
    return content.paragraphs.map((paragraph) =>
      renderText(
        paragraph.text,
        PARAGRAPH_FONTS[width][paragraph.variant],
        paragraph.variant === 'detail' ? palette.accent : palette.text,
        paragraph.maxLines,
      ),
    );
  }

  function renderWideTexts(content: MessageContent, insets: ModifierConfig): ReactElement {
    const palette = content.palettes[colorScheme];
    return (
      <VStack alignment="leading" spacing={4} modifiers={[insets, fillParent('leading')]}>
        {renderText(content.heading, FONTS.heading, palette.accent)}
        {renderParagraphs(content, palette, 'wide')}
      </VStack>
    );
  }

  function renderNarrowCard(content: MessageContent): ReactElement {
    const palette = content.palettes[colorScheme];
    const scrim = isMonochrome ? makeTransparent(palette.scrim) : palette.scrim;
    return (
      <ZStack>
        {!isMonochrome && renderImage(content.artKey, 'fill', fillParent('center'))}
        <VStack spacing={0} modifiers={[fillParent('bottom')]}>
          <ZStack modifiers={[frame({ height: FADE_LENGTH })]}>
            {renderGradient([makeTransparent(scrim), scrim], 'down')}
          </ZStack>
          <VStack
            alignment="leading"
            spacing={1}
            modifiers={[
              padding({ leading: MARGIN, trailing: 10, bottom: 12 }),
              fillWidth('leading'),
              background(scrim),
            ]}
          >
            {renderParagraphs(content, palette, 'narrow')}
          </VStack>
        </VStack>
        {renderPill(content.heading, palette, 'topLeading')}
      </ZStack>
    );
  }

  function renderWideCard(content: MessageContent): ReactElement {
    const color = content.palettes[colorScheme].backgroundTop;
    return (
      <HStack spacing={0}>
        {renderWideTexts(content, padding({ all: MARGIN, trailing: 4 }))}
        <ZStack alignment="leading" modifiers={[frame({ width: WIDE_ART_WIDTH })]}>
          {renderImage(content.artKey, 'fill', fillParent('center'))}
          {!isMonochrome && (
            <ZStack modifiers={[frame({ width: FADE_LENGTH })]}>
              {renderGradient([color, makeTransparent(color)], 'right')}
            </ZStack>
          )}
        </ZStack>
      </HStack>
    );
  }

  function renderNarrowMascot(content: MessageContent): ReactElement {
    return (
      <VStack spacing={2} modifiers={[padding({ horizontal: 10, top: 6, bottom: 12 })]}>
        {renderImage(content.artKey, 'fit', frame({ minHeight: 48, maxHeight: Infinity }))}
        <VStack spacing={1} modifiers={[multilineTextAlignment('center'), layoutPriority(1)]}>
          {renderParagraphs(content, content.palettes[colorScheme], 'narrow')}
        </VStack>
      </VStack>
    );
  }

  function renderWideMascot(content: MessageContent): ReactElement {
    return (
      <HStack spacing={0} modifiers={[padding({ leading: 8 })]}>
        {renderImage(content.artKey, 'fit', frame({ width: WIDE_ART_WIDTH }))}
        {renderWideTexts(content, padding({ all: MARGIN, leading: 8 }))}
      </HStack>
    );
  }

  // Home screen

  function renderForeground(content: WidgetContent, isWide: boolean): ReactElement {
    const renderCard = isWide ? renderWideCard : renderNarrowCard;
    const renderMascot = isWide ? renderWideMascot : renderNarrowMascot;
    return (
      <ZStack modifiers={[fillParent('center')].concat(labelElement(content.accessibilityLabel))}>
        {content.layout === 'weather' && renderWeather(content, isWide)}
        {content.layout === 'card' && renderCard(content)}
        {content.layout === 'mascot' && renderMascot(content)}
      </ZStack>
    );
  }

  function renderBackdrop(content: WidgetContent): ReactElement {
    const palette = content.palettes[colorScheme];
    if (content.layout !== 'weather') {
      return renderGradient([palette.backgroundTop, palette.backgroundBottom], 'down');
    }
    const assetName = family === 'systemSmall' ? content.artKey : content.artKey + '-wide';
    return (
      <ZStack>
        {renderImage(assetName, 'fill', fillParent('bottom'))}
        <Rectangle modifiers={[foregroundStyle(palette.sceneOverlay)]} />
      </ZStack>
    );
  }

  function renderLink(content: MessageContent, child: ReactElement): ReactElement {
    // A link centers multiline text by default.
    return (
      <Link destination={content.url} modifiers={[accessibilityLabel(content.accessibilityLabel)]}>
        <ZStack modifiers={[multilineTextAlignment('leading')]}>{child}</ZStack>
      </Link>
    );
  }

  function renderPanel(content: MessageContent, palette: WidgetPalette): ReactElement {
    return (
      <VStack
        alignment="leading"
        spacing={4}
        modifiers={[
          padding({ horizontal: 12, vertical: 10 }),
          fillWidth('leading'),
          background(getScrim(palette), shapes.roundedRectangle({ cornerRadius: 14 })),
          padding({ vertical: 10, trailing: 10 }),
          fillParent('top'),
          frame({ width: 184 }),
        ]}
      >
        {renderText(content.heading, FONTS.heading, palette.accent)}
        {renderParagraphs(content, palette, 'narrow')}
      </VStack>
    );
  }

  function renderTile(content: WidgetContent, panelContent?: MessageContent): ReactElement {
    const palette = content.palettes[colorScheme];
    return (
      <ZStack modifiers={[fillParent('center')]}>
        {!isMonochrome && renderBackdrop(content)}
        <HStack spacing={0}>
          {renderForeground(content, family !== 'systemSmall' && !panelContent)}
          {panelContent && renderLink(panelContent, renderPanel(panelContent, palette))}
        </HStack>
      </ZStack>
    );
  }

  function renderHomeScreen(
    content: WidgetContent,
    secondaryContent?: MessageContent,
  ): ReactElement {
    if (family !== 'systemLarge' || !secondaryContent) return renderTile(content, secondaryContent);
    return (
      <VStack spacing={0}>
        {renderTile(content)}
        {renderLink(secondaryContent, renderTile(secondaryContent))}
      </VStack>
    );
  }

  /** The user's language is unknown without props, so the name of the app is the only text. */
  function renderPlaceholder(): ReactElement {
    return (
      <ZStack modifiers={[unredacted()].concat(labelElement(APP_NAME))}>
        {!isMonochrome && renderGradient(['#1272CE', '#16439E'], 'down')}
        <VStack spacing={0} modifiers={[padding({ bottom: MARGIN })]}>
          {renderImage('mascot-happy', 'fit', frame({ width: 99, height: 90 }))}
          {renderText(APP_NAME, PARAGRAPH_FONTS.wide.title, '#FFFFFF')}
        </VStack>
      </ZStack>
    );
  }

  // Lock screen

  function renderCircular(content: LockScreenContent): ReactElement {
    const size = content.circularText.length <= 4 ? 18 : 13;
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[padding({ horizontal: 8 })]}>
          <Image systemName={content.symbol} size={18} />
          {renderText(content.circularText, { size, weight: 'semibold' }, 'primary')}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular(content: LockScreenContent): ReactElement {
    const availableLineCount = content.headline ? 2 : 5;
    const maxLines = Math.floor(availableLineCount / content.lines.length);
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillParent('leading')]}>
        {content.headline && (
          <HStack spacing={4}>
            <Image systemName={content.symbol} size={13} />
            {renderText(content.headline, PARAGRAPH_FONTS.narrow.title, 'primary')}
          </HStack>
        )}
        {content.lines.map((line) =>
          renderText(line, { textStyle: 'subheadline' }, 'primary', maxLines),
        )}
      </VStack>
    );
  }

  function renderLockScreen(content: LockScreenContent, label: string): ReactElement {
    return (
      <ZStack modifiers={labelElement(label)}>
        {family === 'accessoryInline' && (
          <Label title={content.inlineText} systemImage={content.symbol} />
        )}
        {family === 'accessoryCircular' && renderCircular(content)}
        {family === 'accessoryRectangular' && renderRectangular(content)}
      </ZStack>
    );
  }

  const content = props.content;
  const isLockScreen = family.startsWith('accessory');

  if (!content) {
    const lockScreen: LockScreenContent = {
      symbol: 'cloud.sun.fill',
      circularText: APP_NAME,
      inlineText: APP_NAME,
      headline: APP_NAME,
      lines: [],
    };
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        {isLockScreen ? renderLockScreen(lockScreen, APP_NAME) : renderPlaceholder()}
      </ZStack>
    );
  }

  const containerColor = isLockScreen ? 'clear' : content.palettes[colorScheme].backgroundTop;
  return (
    <ZStack
      modifiers={[
        dynamicTypeSize({ max: family === 'systemSmall' ? 'xLarge' : 'xxLarge' }),
        containerBackground(containerColor, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {isLockScreen
        ? renderLockScreen(content.lockScreen, content.accessibilityLabel)
        : renderHomeScreen(content, props.secondaryContent)}
    </ZStack>
  );
}
