import { APP_LINKS } from '@/domain/links/appLinks';
import { PACK_READY_HOUR } from '@/domain/pack/dailyPack';
import type { Expression } from '@/domain/weather/expression';
import { getMascotKey } from '@/domain/widgets/artKeys';
import type { SystemSymbol } from '@/domain/widgets/systemSymbols';
import type { MessageContent } from '@/domain/widgets/widgetSnapshot';

import { getMascotPalettes } from './palettes';
import { createDetail, createTitle } from './paragraphs';
import type { Presentation } from './timelineInput';

const NOTICES = {
  notSetUp: { expression: 'excited', symbol: 'hand.wave.fill', url: APP_LINKS.today },
  noForecast: { expression: 'sad', symbol: 'wifi.slash', url: APP_LINKS.today },
  outOfDate: { expression: 'sleepy', symbol: 'arrow.clockwise', url: APP_LINKS.today },
  noSkyEvent: { expression: 'curious', symbol: 'binoculars.fill', url: APP_LINKS.sky },
  factNotDue: { expression: 'sleepy', symbol: 'lightbulb.fill', url: APP_LINKS.today },
  factReady: { expression: 'curious', symbol: 'lightbulb.fill', url: APP_LINKS.fact },
} satisfies Record<string, { expression: Expression; symbol: SystemSymbol; url: string }>;

export type NoticeName = keyof typeof NOTICES;

/** Returns the mascot with the reason why a widget has nothing else to display. */
export function createNoticeContent(name: NoticeName, presentation: Presentation): MessageContent {
  const { t, formatHourOfDay } = presentation.localizer;
  const { expression, symbol, url } = NOTICES[name];
  const title = t(`widgets.notices.${name}.title`);
  const message = t(`widgets.notices.${name}.message`, {
    packTime: formatHourOfDay(PACK_READY_HOUR),
  });
  return {
    layout: 'mascot',
    artKey: getMascotKey(expression),
    heading: t('widgets.appName').toUpperCase(),
    paragraphs: [createTitle(title), createDetail(message, 3)],
    palettes: getMascotPalettes(presentation),
    lockScreen: {
      symbol,
      circularText: t('widgets.open'),
      inlineText: title,
      headline: title,
      lines: [message],
    },
    accessibilityLabel: `${title}. ${message}`,
    url,
  };
}
