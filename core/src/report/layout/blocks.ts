import { sum } from 'd3-array';
import { markup, type MarkupValue } from './markup.ts';
import { HEADING_HEIGHT, TEXT_STYLES, type Block } from './metrics.ts';
import { estimateTextHeight } from './textMetrics.ts';

export const NONE_RECORDED = 'None recorded';

export function stackBlocks(blocks: (Block | null)[]): Block {
  return {
    content: markup`${blocks.map((block) => block?.content)}`,
    height: sum(blocks, (block) => block?.height),
  };
}

/** `caption` shares the line of `title` and does not wrap. */
export function renderHeading(title: string, caption?: MarkupValue): Block {
  return {
    content: markup`<div class="heading"><h2>${title}</h2><span class="muted">${caption}</span></div>`,
    height: HEADING_HEIGHT,
  };
}

export function renderParagraph(text: string, width: number): Block {
  return {
    content: markup`<p class="prose">${text}</p>`,
    height: estimateTextHeight(text, width, TEXT_STYLES.prose),
  };
}
