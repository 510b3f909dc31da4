import { max, sum } from 'd3-array';
import { roundNumber } from '../../numbers/index.ts';
import type { Report } from '../data/buildReport.ts';
import { renderParagraph } from '../layout/blocks.ts';
import { markup } from '../layout/markup.ts';
import { BORDER_WIDTH, CARD_PADDING, GAP, TEXT_STYLES, type Block } from '../layout/metrics.ts';
import { estimateTextHeight, estimateTextWidth } from '../layout/textMetrics.ts';
import type { CardText } from './CardText.ts';
import { formatAdherenceCard, formatCurrentDoseCard } from './doseCards.ts';
import { formatWeightCard } from './weightCard.ts';

function renderCard({ title, headline, lines }: CardText, width: number, rowWidth: number): Block {
  const textWidth = width - 2 * (CARD_PADDING.horizontal + BORDER_WIDTH);
  const headlineClass =
    estimateTextWidth(headline, TEXT_STYLES.headline) <= textWidth ? 'headline' : 'smallHeadline';
  const details = renderParagraph(lines.filter(Boolean).join('\n'), textWidth);
  return {
    content: markup`<div class="card" style="width:${roundNumber((width / rowWidth) * 100, 2)}%"><h2>${title}</h2><p class="${headlineClass}">${headline}</p>${details.content}</div>`,
    height:
      2 * (CARD_PADDING.vertical + BORDER_WIDTH) +
      TEXT_STYLES.body.lineHeight +
      estimateTextHeight(headline, textWidth, TEXT_STYLES[headlineClass]) +
      details.height,
  };
}

/** Returns null when the report has neither the dose nor the weight section. */
export function renderSummaryCards(report: Report, width: number): Block | null {
  const { doses, weight } = report;
  const cards = [
    doses && { text: formatCurrentDoseCard(report, doses), relativeWidth: 33 },
    weight && { text: formatWeightCard(weight, report.unitSystem), relativeWidth: 38 },
    doses && { text: formatAdherenceCard(report, doses), relativeWidth: 29 },
  ].filter((card) => card !== null);
  if (cards.length === 0) return null;

  const unitWidth = (width - GAP * (cards.length - 1)) / sum(cards, (card) => card.relativeWidth);
  const blocks = cards.map((card) => renderCard(card.text, card.relativeWidth * unitWidth, width));
  return {
    content: markup`<div class="columns cards">${blocks.map((block) => block.content)}</div>`,
    height: GAP + (max(blocks, (block) => block.height) ?? 0),
  };
}
