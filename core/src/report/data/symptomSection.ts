import { sort } from 'd3-array';
import { getLocalDate } from '../../dates/index.ts';
import type { DoseLog, DoseSchedule, Symptom } from '../../records/index.ts';
import { summarizeSymptoms, type SymptomSummary } from '../../symptoms/index.ts';
import type { DoseSection } from './doseSection.ts';

export interface SymptomSection {
  /** Oldest first. */
  entries: Symptom[];
  summaries: SymptomSummary[];
  /** False without a dose log, and when dosing is daily now or was for one of `entries`. */
  hasDoseTiming: boolean;
}

function isDaily(schedule: DoseSchedule | null | undefined): boolean {
  return schedule?.scheduleType === 'daily' || schedule?.doseWeekdays.length === 7;
}

function hasDailyDosing({ schedules, currentSchedule }: DoseSection, entries: Symptom[]): boolean {
  const entrySchedules = entries.map(({ occurredAt, utcOffsetMinutes }) => {
    const date = getLocalDate(occurredAt, utcOffsetMinutes);
    return schedules.findLast(({ startDate }) => startDate <= date);
  });
  return isDaily(currentSchedule) || entrySchedules.some(isDaily);
}

export function buildSymptomSection(
  entries: Symptom[],
  doseLogs: DoseLog[],
  doses: DoseSection | null,
): SymptomSection {
  return {
    entries,
    summaries: summarizeSymptoms({ symptoms: entries, doseLogs }),
    hasDoseTiming: doses !== null && doseLogs.length > 0 && !hasDailyDosing(doses, entries),
  };
}

/** Keeps the order of `summaries`. A rare severe symptom outranks a frequent mild one. */
export function selectMostSevere(summaries: SymptomSummary[], limit: number): SymptomSummary[] {
  const selected = new Set(sort(summaries, (summary) => -summary.worstSeverity).slice(0, limit));
  return summaries.filter((summary) => selected.has(summary));
}
