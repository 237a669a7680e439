import type { Paragraph } from '@/domain/widgets/widgetSnapshot';

const MAX_TITLE_LINES = 2;

/** A title of one word has one line, so that a long word shrinks and does not break. */
export function createTitle(text: string): Paragraph {
  return { variant: 'title', text, maxLines: Math.min(text.split(/[ -]/).length, MAX_TITLE_LINES) };
}

export function createBody(text: string, maxLines: number): Paragraph {
  return { variant: 'body', text, maxLines };
}

export function createDetail(text: string, maxLines = 1): Paragraph {
  return { variant: 'detail', text, maxLines };
}
