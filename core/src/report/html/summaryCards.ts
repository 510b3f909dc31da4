import { max, sum } from 'd3-array';
import { roundNumber } from '../../numbers/index.ts';
import type { Report } from '../data/buildReport.ts';
import { renderParagraph } from '../layout/blocks.ts';
import { markup } from '../layout/markup.ts';
import { BORDER_WIDTH, CARD_PADDING, GAP, TEXT_STYLES, type Block } from '../layout/metrics.ts';
import { estimateTextHeight, estimateStyledWidth } from '../layout/textMetrics.ts';
import { formatAdherenceCard } from './adherenceCard.ts';
import type { CardText } from './CardText.ts';
import { formatCurrentDoseCard } from './currentDoseCard.ts';
import { formatWeightCard } from './weightCard.ts';

const MIN_HEADLINE_FONT_SIZE = 13;
const HORIZONTAL_INSET = 2 * (CARD_PADDING.horizontal + BORDER_WIDTH);

interface Card extends CardText {
  widthPercent: number;
  textWidth: number;
}

/** Returns the largest font size at which every headline fits on one line. */
function getHeadlineFontSize(cards: Card[]): number {
  const style = TEXT_STYLES.headline;
  const scales = cards.map((card) => card.textWidth / estimateStyledWidth(card.headline, style));
  return Math.max(Math.floor(style.fontSize * Math.min(1, ...scales)), MIN_HEADLINE_FONT_SIZE);
}

function renderCard(card: Card, headlineFontSize: number): Block {
  const { title, headline, lines, widthPercent, textWidth } = card;
  const details = renderParagraph(lines.filter(Boolean).join('\n'), textWidth);
  return {
    content: markup`<div class="card" style="width:${widthPercent}%"><h2>${title}</h2><p class="headline" style="font-size:${headlineFontSize}px">${headline}</p>${details.content}</div>`,
    height:
      2 * (CARD_PADDING.vertical + BORDER_WIDTH) +
      TEXT_STYLES.body.lineHeight +
      estimateTextHeight(headline, textWidth, {
        ...TEXT_STYLES.headline,
        fontSize: headlineFontSize,
      }) +
      details.height,
  };
}

/** Returns null when the report has neither the dose nor the weight section. */
export function renderSummaryCards(report: Report, width: number): Block | null {
  const { doses, weight } = report;
  const columns = [
    doses && { text: formatCurrentDoseCard(report, doses), relativeWidth: 33 },
    weight && { text: formatWeightCard(weight, report.unitSystem), relativeWidth: 38 },
    doses && { text: formatAdherenceCard(doses, report.range), relativeWidth: 29 },
  ].filter((column) => column !== null);
  if (columns.length === 0) return null;

  const unitWidth =
    (width - GAP * (columns.length - 1)) / sum(columns, (column) => column.relativeWidth);
  const cards = columns.map(({ text, relativeWidth }) => ({
    ...text,
    widthPercent: roundNumber((100 * relativeWidth * unitWidth) / width, 2),
    textWidth: relativeWidth * unitWidth - HORIZONTAL_INSET,
  }));
  const headlineFontSize = getHeadlineFontSize(cards);
  const blocks = cards.map((card) => renderCard(card, headlineFontSize));
  return {
    content: markup`<div class="columns cards">${blocks.map((block) => block.content)}</div>`,
    height: GAP + (max(blocks, (block) => block.height) ?? 0),
  };
}
