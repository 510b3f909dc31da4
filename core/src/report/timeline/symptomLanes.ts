import { group, max, rollups } from 'd3-array';
import { getLocalEpochDay } from '../../dates/index.ts';
import { formatCount, roundNumber } from '../../numbers/index.ts';
import type { Symptom } from '../../records/index.ts';
import { getSymptomKey, SEVERITIES } from '../../symptoms/index.ts';
import { selectMostSevere, type SymptomSection } from '../data/symptomSection.ts';
import { markup } from '../layout/markup.ts';
import { COLORS } from '../layout/metrics.ts';
import type { Lane } from './Lane.ts';
import { renderAxisLabel, renderStroke } from './svgElements.ts';

const BAR_WIDTH = { min: 1, max: 3 };
const BAR_TOP_PADDING = 3;

/** Draws one bar for each day, as tall as the day's worst severity. */
function createSymptomLane(label: string, entries: Symptom[]): Lane {
  const severityByDay = rollups(
    entries,
    (dayEntries) => max(dayEntries, (entry) => entry.severity) ?? 0,
    (entry) => getLocalEpochDay(entry.occurredAt, entry.utcOffsetMinutes),
  );
  const renderLane: Lane['renderLane'] = (plot, { getDayX, dayWidth }) => {
    const unitHeight = (plot.bottom - plot.top - BAR_TOP_PADDING) / SEVERITIES.length;
    const bars = severityByDay.map(
      ([day, severity]) =>
        `M${roundNumber(getDayX(day), 1)},${plot.bottom}v${roundNumber(-severity * unitHeight, 1)}`,
    );
    const barWidth = Math.min(Math.max(dayWidth * 0.8, BAR_WIDTH.min), BAR_WIDTH.max);
    return markup`${[
      renderAxisLabel(label, plot, (plot.top + BAR_TOP_PADDING + plot.bottom) / 2),
      renderStroke(`M${plot.left},${plot.bottom}H${plot.right}`, {
        color: COLORS.rule,
        width: 0.6,
      }),
      renderStroke(bars.join(''), { color: COLORS.text, width: barWidth }),
    ]}`;
  };
  return { minHeight: 13, maxHeight: 18, renderLane };
}

/** With more symptoms than `laneLimit`, the last lane combines the remaining ones. */
export function createSymptomLanes(
  { entries, summaries }: SymptomSection,
  laneLimit: number,
): Lane[] {
  const namedSummaries = selectMostSevere(
    summaries,
    summaries.length > laneLimit ? laneLimit - 1 : laneLimit,
  );
  const entriesBySummary = group(entries, (entry) => {
    const key = getSymptomKey(entry);
    return namedSummaries.find((summary) => summary.key === key);
  });
  const lanes = namedSummaries.map((summary) =>
    createSymptomLane(summary.label, entriesBySummary.get(summary) ?? []),
  );
  const remainingEntries = entriesBySummary.get(undefined);
  const remainingLabel = formatCount(summaries.length - namedSummaries.length, 'other');
  return remainingEntries ? [...lanes, createSymptomLane(remainingLabel, remainingEntries)] : lanes;
}
