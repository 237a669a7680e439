import { z } from 'zod/v3';

import type { SystemSymbol } from '@/domain/widgets/systemSymbols';
import type { WidgetColor, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { WIDGET_ART } from '@/widgets/widgetArt';

const artKey = z.string().refine((key) => WIDGET_ART.has(key));
const color = z.string().refine((text): text is WidgetColor => text.startsWith('#'));

const paletteSchema = z.object({
  backgroundTop: color,
  backgroundBottom: color,
  text: color,
  accent: color,
  scrim: color,
  sceneOverlay: color,
});

const paragraphs = z.array(
  z.object({
    variant: z.enum(['title', 'body', 'detail']),
    text: z.string(),
    maxLines: z.number(),
  }),
);

const baseContentSchema = z.object({
  artKey,
  heading: z.string(),
  palettes: z.object({ light: paletteSchema, dark: paletteSchema }),
  lockScreen: z.object({
    symbol: z.string().pipe(z.custom<SystemSymbol>()),
    circularText: z.string(),
    inlineText: z.string(),
    headline: z.string().optional(),
    lines: z.array(z.string()),
  }),
  anonymousTexts: z.object({ heading: z.string(), paragraphs }).partial().optional(),
  accessibilityLabel: z.string(),
  url: z.string(),
});

const weatherContentSchema = baseContentSchema.extend({
  layout: z.literal('weather'),
  symbolKey: artKey,
  temperature: z.string(),
  condition: z.string(),
  extremes: z.array(z.string()),
  upcomingHours: z.array(
    z.object({ hour: z.string(), symbolKey: artKey, temperature: z.string() }),
  ),
  staleLabel: z.string().optional(),
});

const messageContentSchema = baseContentSchema.extend({
  layout: z.enum(['card', 'mascot']),
  paragraphs,
});

/** Rejects a snapshot from another version of the app that this version cannot draw. */
export const widgetSnapshotSchema: z.ZodType<WidgetSnapshot, z.ZodTypeDef, unknown> = z.object({
  time: z.number(),
  content: z.discriminatedUnion('layout', [weatherContentSchema, messageContentSchema]),
  secondaryContent: messageContentSchema.optional(),
});
