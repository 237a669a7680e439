import { APP_LINKS } from '@/domain/links/appLinks';
import { getAdvice, type Advice } from '@/domain/weather/advice';
import { getMascotKey } from '@/domain/widgets/artKeys';
import { OUTFIT_SYMBOLS } from '@/domain/widgets/systemSymbols';
import type { MessageContent, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

import { listChanges } from './listChanges';
import { createNoticeContent } from './noticeContent';
import { getMascotPalettes } from './palettes';
import { createBody } from './paragraphs';
import type { Presentation, TimelineContext } from './timelineInput';
import { getForecastNoticeName, isForecastUsable } from './usableForecast';

const MAX_ADVICE_LINES = 4;

function createAdviceContent(advice: Advice, presentation: Presentation): MessageContent {
  const { t } = presentation.localizer;
  const message = t(advice.messageKey);
  const outfitName = t(`widgets.outfits.${advice.outfit}`);
  return {
    layout: 'mascot',
    artKey: getMascotKey(advice.expression, advice.outfit),
    heading: t('mascot.says').toUpperCase(),
    paragraphs: [createBody(message, MAX_ADVICE_LINES)],
    palettes: getMascotPalettes(presentation),
    lockScreen: {
      symbol: OUTFIT_SYMBOLS[advice.outfit],
      circularText: outfitName,
      inlineText: `${t('mascot.says')}: ${outfitName}`,
      lines: [message],
    },
    accessibilityLabel: `${t('mascot.says')}: ${message}`,
    url: APP_LINKS.today,
  };
}

export function buildAdviceSnapshots(context: TimelineContext): WidgetSnapshot[] {
  const { forecast, place, snapshotTimes } = context;
  return listChanges(snapshotTimes, (time) =>
    isForecastUsable(forecast, time) ? getAdvice(forecast, time, place) : null,
  ).map(({ time, state: advice }) => ({
    time,
    content: advice
      ? createAdviceContent(advice, context)
      : createNoticeContent(getForecastNoticeName(forecast), context),
  }));
}
