import { sort } from 'd3-array';
import type { DoseLog, DoseSchedule, Symptom } from '../../records/index.ts';
import { summarizeSymptoms, type SymptomSummary } from '../../symptoms/index.ts';

export interface SymptomSection {
  /** Oldest first. */
  entries: Symptom[];
  summaries: SymptomSummary[];
  /** False without a dose log, and for daily dosing. */
  hasDoseTiming: boolean;
}

export function buildSymptomSection(
  entries: Symptom[],
  doseLogs: DoseLog[],
  schedule: DoseSchedule | null,
): SymptomSection {
  const isDaily = schedule?.scheduleType === 'daily' || schedule?.doseWeekdays.length === 7;
  return {
    entries,
    summaries: summarizeSymptoms({ symptoms: entries, doseLogs }),
    hasDoseTiming: doseLogs.length > 0 && !isDaily,
  };
}

/** Keeps the order of `summaries`. A rare severe symptom outranks a frequent mild one. */
export function selectMostSevere(summaries: SymptomSummary[], limit: number): SymptomSummary[] {
  const selected = new Set(sort(summaries, (summary) => -summary.worstSeverity).slice(0, limit));
  return summaries.filter((summary) => selected.has(summary));
}
