import { getCard } from '@/domain/cards/catalogue';
import { findFact } from '@/domain/facts/factCatalogue';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import { APP_LINKS } from '@/domain/links/appLinks';
import { getPackStatus, type PackStatus } from '@/domain/pack/packStatus';
import { getCardKey } from '@/domain/widgets/artKeys';
import type { MessageContent, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

import { listChanges } from './listChanges';
import { createNoticeContent } from './noticeContent';
import { getArtPalettes } from './palettes';
import { createBody } from './paragraphs';
import type { Presentation, TimelineContext } from './timelineInput';

const MAX_TEASER_LINES = 6;

export interface FactSnapshot extends WidgetSnapshot {
  content: MessageContent;
}

function createFactContent({ kind, pack }: PackStatus, presentation: Presentation): MessageContent {
  const { t, formatContent } = presentation.localizer;
  const heading = t('today.factOfTheDay');
  const fact = pack && findFact(pack.fact.factId);
  if (!fact) {
    // The fact depends on the day's weather, so it is unknown until the daily job builds the pack.
    const noticeName = kind === 'notDue' ? 'factNotDue' : 'factReady';
    return { ...createNoticeContent(noticeName, presentation), heading: heading.toUpperCase() };
  }

  const field = presentation.kidsMode ? 'kidsText' : 'text';
  const teaser = getFactTeaser(formatContent(fact, field, pack.fact.liveValues));
  return {
    layout: 'card',
    artKey: getCardKey(fact.cardId),
    heading: heading.toUpperCase(),
    paragraphs: [createBody(teaser, MAX_TEASER_LINES)],
    ...(fact.liveFormula &&
      getCard(fact.cardId).theme === 'your-place' && {
        anonymousTexts: { paragraphs: [createBody(t('widgets.placeFact'), MAX_TEASER_LINES)] },
      }),
    palettes: getArtPalettes(presentation),
    lockScreen: {
      symbol: 'lightbulb.fill',
      circularText: t('widgets.open'),
      inlineText: formatContent(getCard(fact.cardId), 'title'),
      lines: [teaser],
    },
    accessibilityLabel: `${heading}: ${teaser}`,
    url: APP_LINKS.fact,
  };
}

export function buildFactSnapshots(context: TimelineContext): FactSnapshot[] {
  const { packHistory, album, place, snapshotTimes } = context;
  return listChanges(snapshotTimes, (time) =>
    getPackStatus(packHistory, album, time, place.timezone),
  ).map(({ time, state: status }) => ({ time, content: createFactContent(status, context) }));
}
