import { group, max, min, sort } from 'd3-array';
import {
  addDays,
  countDaysBetween,
  formatDayLabel,
  formatShortDate,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { getPrescription, type DoseHistoryEntry, type Treatment } from '../doseLogging/index.ts';
import { findPauseOnDate, listPauses, PAUSE_REASON_LABELS } from '../doses/index.ts';
import { formatDose } from '../numbers/index.ts';
import type { DoseLevel } from '../records/index.ts';
import { getChartRange, type ChartRangePreset } from './chartRange.ts';
import { DOSE_MARK_LABELS, listPlottedDoses } from './doseMarks.ts';
import { listStepSpans } from './steps.ts';

const MIN_FUTURE_DAYS = 7;
const FUTURE_FRACTION = 0.1;
const MAX_PLAN_DAYS = { threeMonths: 31, oneYear: 92, all: Infinity };

export interface ChartedTreatment extends Treatment {
  doseHistory: readonly DoseHistoryEntry[];
  today: LocalDate;
}

/** Extends the preset past today and the nearer planned levels, so that the last step has a width. */
export function getStepChartRange(
  { levels, doseHistory, today }: ChartedTreatment,
  preset: ChartRangePreset,
): DateRange {
  const levelDates = levels.map(({ startDate }) => startDate);
  const firstDate = min([...levelDates, doseHistory.at(-1)?.date ?? today]) ?? today;
  const { startDate } = getChartRange({ preset, firstDate, today });
  const isNear = (date: LocalDate): boolean =>
    countDaysBetween(today, date) <= MAX_PLAN_DAYS[preset];
  const lastDate = max([today, ...levelDates.filter(isNear)]) ?? today;
  const marginDays = Math.ceil(countDaysBetween(startDate, lastDate) * FUTURE_FRACTION);
  return { startDate, endDate: addDays(lastDate, Math.max(marginDays, MIN_FUTURE_DAYS)) };
}

function formatNamedDose(
  { medications }: Treatment,
  { medicationId, amountMg }: Pick<DoseLevel, 'medicationId' | 'amountMg'>,
): string {
  const name = medications.find(({ id }) => id === medicationId)?.name ?? '';
  return `${name} ${formatDose(amountMg)}`.trim();
}

/** Returns the chart's text equivalent: its levels, its pauses and the count of each mark. */
export function describeStepChart(treatment: ChartedTreatment, range: DateRange): string {
  const { today } = treatment;
  const levels = new Set(listStepSpans({ ...treatment, range }).map((span) => span.level));
  const levelTexts = [...levels].map((level) => {
    const preposition = level.startDate > today ? 'planned from' : 'from';
    return `${formatNamedDose(treatment, level)} ${preposition} ${formatShortDate(level.startDate, today)}`;
  });
  const pauseTexts = listPauses(treatment.schedules)
    .filter(
      ({ startDate, endDate }) =>
        startDate <= range.endDate && (!endDate || endDate >= range.startDate),
    )
    .map(({ startDate, endDate }) => {
      const end = endDate ? ` to ${formatShortDate(endDate, today)}` : '';
      return `Paused from ${formatShortDate(startDate, today)}${end}`;
    });
  const dosesByKind = group(listPlottedDoses({ ...treatment, range }), (dose): string => dose.kind);
  const countTexts = Object.entries(DOSE_MARK_LABELS).flatMap(([kind, label]) => {
    const doses = dosesByKind.get(kind);
    return doses ? `${label}: ${doses.length}` : [];
  });
  return `${['Dose over time', ...levelTexts, ...pauseTexts, ...countTexts].join('. ')}.`;
}

/** Returns today and the dates of each dose, level and pause in `range`, ascending. */
export function listStepReadoutDates(treatment: ChartedTreatment, range: DateRange): LocalDate[] {
  const { levels, schedules, doseHistory, today } = treatment;
  const dates = [
    today,
    ...doseHistory.map(({ date }) => date),
    ...[...levels, ...listPauses(schedules)].map(({ startDate }) => startDate),
  ];
  return sort(new Set(dates.filter((date) => isDateInRange(date, range))));
}

/** Returns `Jan 4 · Wegovy 0.25 mg · On time`, with one line for each dose of `date`. */
export function formatStepReadout(treatment: ChartedTreatment, date: LocalDate): string {
  const { schedules, today } = treatment;
  const day = formatDayLabel(date, today);
  const doses = listPlottedDoses({ ...treatment, range: { startDate: date, endDate: date } });
  if (doses.length > 0)
    return doses
      .map(
        (dose) => `${day} · ${formatNamedDose(treatment, dose)} · ${DOSE_MARK_LABELS[dose.kind]}`,
      )
      .join('\n');

  const pause = findPauseOnDate({ schedules, date });
  if (pause) return `${day} · Paused · ${PAUSE_REASON_LABELS[pause.reason]}`;

  const text = `${day} · ${formatNamedDose(treatment, getPrescription(treatment, date).level)}`;
  if (date > today) return `${text} · Planned`;
  return schedules.some(({ startDate }) => startDate <= date) ? text : `${text} · Not tracked`;
}
