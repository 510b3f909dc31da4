import type { Report } from '../data/buildReport.ts';
import { renderHeading, renderParagraph, stackBlocks } from '../layout/blocks.ts';
import { markup } from '../layout/markup.ts';
import { TEXT_STYLES, type Block, type Size } from '../layout/metrics.ts';
import { renderTable, type Table } from '../layout/table.ts';
import { compactLineBreaks, truncateText } from '../layout/textMetrics.ts';
import { createAveragesTable } from '../tables/averagesTable.ts';
import { createPeriodTable } from '../tables/periodTable.ts';
import { createSymptomSummaryTable } from '../tables/symptomTables.ts';
import { renderTimeline } from '../timeline/timeline.ts';
import { renderSummaryCards } from './summaryCards.ts';

const QUESTIONS_TITLE = 'Patient’s questions';
const QUESTION_EXCERPT_LINE_COUNT = 1.7;
const SYMPTOM_COLUMN_PERCENT = 57;
const AVERAGES_COLUMN_PERCENT = 40;

interface SummaryPage {
  body: Block;
  /** They start on page 2. */
  overflowTables: Table[];
}

interface RowLimits {
  symptomLanes: number;
  symptoms: number;
  averages: number;
  periods: number;
  hasAllQuestions: boolean;
}

/** Page 1 uses the first of these that fits, or else `MIN_ROW_LIMITS`. */
const ROW_LIMITS: RowLimits[] = [
  { symptomLanes: 6, symptoms: 11, averages: 9, periods: 5, hasAllQuestions: true },
  { symptomLanes: 4, symptoms: 6, averages: 9, periods: 5, hasAllQuestions: true },
  { symptomLanes: 3, symptoms: 4, averages: 5, periods: 5, hasAllQuestions: true },
  { symptomLanes: 3, symptoms: 4, averages: 5, periods: 5, hasAllQuestions: false },
  { symptomLanes: 2, symptoms: 3, averages: 3, periods: 5, hasAllQuestions: false },
  { symptomLanes: 2, symptoms: 3, averages: 3, periods: 3, hasAllQuestions: false },
];
const MIN_ROW_LIMITS: RowLimits = {
  symptomLanes: 2,
  symptoms: 2,
  averages: 2,
  periods: 1,
  hasAllQuestions: false,
};

function renderQuestions(questions: string, width: number, isComplete: boolean): Block {
  const text = compactLineBreaks(questions);
  const excerptWidth = width * QUESTION_EXCERPT_LINE_COUNT;
  return stackBlocks([
    renderHeading(QUESTIONS_TITLE, !isComplete && 'In full on page 2'),
    renderParagraph(isComplete ? text : truncateText(text, excerptWidth, TEXT_STYLES.prose), width),
  ]);
}

function renderSymptomsAndAverages(report: Report, width: number, limits: RowLimits): Block | null {
  const renderSymptoms = (columnWidth: number): Block | null =>
    report.symptoms &&
    renderTable(createSymptomSummaryTable(report.symptoms, columnWidth, limits.symptoms));
  const renderAverages = (columnWidth: number): Block | null =>
    (report.nutrition ?? report.health) &&
    renderTable(createAveragesTable(report, columnWidth, limits.averages));

  const symptoms = renderSymptoms((width * SYMPTOM_COLUMN_PERCENT) / 100);
  const averages = renderAverages((width * AVERAGES_COLUMN_PERCENT) / 100);
  if (!symptoms || !averages) return renderSymptoms(width) ?? renderAverages(width);
  return {
    content: markup`<div class="columns"><div style="width:${SYMPTOM_COLUMN_PERCENT}%">${symptoms.content}</div><div style="width:${AVERAGES_COLUMN_PERCENT}%">${averages.content}</div></div>`,
    height: Math.max(symptoms.height, averages.height),
  };
}

function renderTablesAndQuestions(report: Report, width: number, limits: RowLimits): Block {
  const { doses, questions } = report;
  return stackBlocks([
    doses && renderTable(createPeriodTable(report, doses, width, limits.periods)),
    renderSymptomsAndAverages(report, width, limits),
    questions ? renderQuestions(questions, width, limits.hasAllQuestions) : null,
  ]);
}

/** Returns the complete form of whatever `limits` shorten and no detail table repeats. */
function listOverflowTables(report: Report, width: number, limits: RowLimits): Table[] {
  const { questions, symptoms } = report;
  const averagesTable = createAveragesTable(report, width);
  const tables: Table[] = [];
  if (questions && !limits.hasAllQuestions)
    tables.push({ rows: [], renderRows: () => renderQuestions(questions, width, true) });
  if (symptoms && symptoms.summaries.length > limits.symptoms)
    tables.push(createSymptomSummaryTable(symptoms, width));
  if (averagesTable.rows.length > limits.averages) tables.push(averagesTable);
  return tables;
}

/** Fits the summary into `size`. The timeline takes the height that the other blocks leave. */
export function layOutSummaryPage(report: Report, { width, height }: Size): SummaryPage {
  const cards = renderSummaryCards(report, width);
  const layOutPage = (limits: RowLimits): SummaryPage => {
    const lowerBlock = renderTablesAndQuestions(report, width, limits);
    const timelineSize = { width, height: height - (cards?.height ?? 0) - lowerBlock.height };
    const timeline = renderTimeline(report, timelineSize, limits.symptomLanes);
    return {
      body: stackBlocks([cards, timeline, lowerBlock]),
      overflowTables: listOverflowTables(report, width, limits),
    };
  };

  for (const limits of ROW_LIMITS) {
    const page = layOutPage(limits);
    if (page.body.height <= height) return page;
  }
  return layOutPage(MIN_ROW_LIMITS);
}
