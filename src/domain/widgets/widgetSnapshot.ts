import type { EpochMs } from '../time';
import type { SystemSymbol } from './systemSymbols';

/** Also the names of the native classes. Changing one removes that widget from home screens. */
export const WIDGET_NAMES = [
  'WeatherWithFact',
  'CurrentWeather',
  'NextSkyEvent',
  'DailyFact',
  'NimboAdvice',
] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

/** `#RRGGBB` or `#RRGGBBAA`. */
export type WidgetColor = `#${string}`;

export interface WidgetPalette {
  backgroundTop: WidgetColor;
  backgroundBottom: WidgetColor;
  text: WidgetColor;
  accent: WidgetColor;
  /** Translucent; gives `text` and `accent` their contrast over any art. */
  scrim: WidgetColor;
  /** Covers a weather scene. It is transparent unless strong contrast is enabled. */
  sceneOverlay: WidgetColor;
}

export type ColorScheme = 'light' | 'dark';

export interface LockScreenContent {
  symbol: SystemSymbol;
  circularText: string;
  inlineText: string;
  /** The first row of the rectangular family, which is followed by `lines`. */
  headline?: string;
  lines: string[];
}

interface BaseContent {
  artKey: string;
  heading: string;
  /** By the system's color scheme. The two are equal if Settings selects an appearance. */
  palettes: Record<ColorScheme, WidgetPalette>;
  lockScreen: LockScreenContent;
  /** Replacements for the texts that name the place or are computed from its coordinates. */
  anonymousTexts?: { heading?: string; paragraphs?: Paragraph[] };
  accessibilityLabel: string;
  url: string;
}

export interface HourColumn {
  hour: string;
  symbolKey: string;
  temperature: string;
}

export interface WeatherContent extends BaseContent {
  layout: 'weather';
  symbolKey: string;
  temperature: string;
  condition: string;
  /** The day's maximum and minimum. */
  extremes: string[];
  upcomingHours: HourColumn[];
  staleLabel?: string;
}

export interface Paragraph {
  variant: 'title' | 'body' | 'detail';
  text: string;
  /** A view reduces the font size until `text` fits. */
  maxLines: number;
}

/** Text with a card's illustration or with the mascot. */
export interface MessageContent extends BaseContent {
  layout: 'card' | 'mascot';
  paragraphs: Paragraph[];
}

export type WidgetContent = WeatherContent | MessageContent;

/** What one widget displays from `time` until the next snapshot. Every text is final. */
export interface WidgetSnapshot {
  time: EpochMs;
  content: WidgetContent;
  /** A second tap target beside or below `content`. */
  secondaryContent?: MessageContent;
}

/** For each widget, at least one snapshot, by ascending time. */
export type WidgetTimeline = Record<WidgetName, WidgetSnapshot[]>;

/** Before the first snapshot, which happens if the clock is set back, the first one applies. */
export function getSnapshotAt<Snapshot extends WidgetSnapshot>(
  snapshots: Snapshot[],
  time: EpochMs,
): Snapshot {
  return snapshots.findLast((snapshot) => snapshot.time <= time) ?? snapshots[0];
}
