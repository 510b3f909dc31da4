import { group, max, sum } from 'd3-array';
import {
  getLocalEpochDay,
  isDateInRange,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { listPauses, matchDoseLogs, type DoseStatus, type TimedDoseLog } from '../doses/index.ts';
import type { DoseSchedule, Symptom } from '../records/index.ts';
import { listDailyWeights, type DatedWeight } from '../weight/index.ts';
import {
  countSpanDays,
  intersectSpans,
  listValuesInSpan,
  toDaySpan,
  type DaySpan,
} from './daySpan.ts';
import { calculatePeriodWeightChange, type PeriodWeightChange } from './periodWeight.ts';
import { getTrackingStartDate } from './treatmentHistory.ts';

type RatedSymptom = Pick<Symptom, 'occurredAt' | 'utcOffsetMinutes' | 'severity'>;

export interface PeriodRecords {
  schedules: readonly DoseSchedule[];
  doseLogs: readonly TimedDoseLog[];
  weightEntries: readonly DatedWeight[];
  symptoms: readonly RatedSymptom[];
  today: LocalDate;
  /** When set, the statistics count only what is inside it. */
  range?: DateRange;
}

export interface PeriodStatistics {
  pausedDayCount: number;
  /** The days before tracking began. */
  untrackedDayCount: number;
  /** Scheduled dates, without pending ones. */
  dueCount: number;
  loggedCount: number;
  /** Null when there are too few weigh-ins. */
  weightChange: PeriodWeightChange | null;
  symptomDayCount: number;
  /** The denominator of `symptomDayCount`. Untracked days count only if one has a symptom. */
  countedDayCount: number;
  worstSeverity: number | null;
}

interface RecordIndex {
  rangeSpan: DaySpan;
  untrackedSpan: DaySpan;
  pauseSpans: DaySpan[];
  statusesByDay: Map<number, DoseStatus>;
  weightsByDay: Map<number, DatedWeight>;
  symptomsByDay: Map<number, RatedSymptom[]>;
}

/** Indexes the records by epoch day, so that all periods together take linear time. */
export function indexPeriodRecords(records: PeriodRecords): RecordIndex {
  const { range, today } = records;
  const weights = listDailyWeights(records.weightEntries).filter(
    (entry) => !range || isDateInRange(entry.date, range),
  );
  const { scheduledDoses } = matchDoseLogs(records);
  return {
    rangeSpan: range ? toDaySpan(range) : { startDay: -Infinity, endDay: Infinity },
    untrackedSpan: { startDay: -Infinity, endDay: toEpochDay(getTrackingStartDate(records)) - 1 },
    pauseSpans: listPauses(records.schedules).map(({ startDate, endDate }) =>
      toDaySpan({ startDate, endDate: endDate ?? today }),
    ),
    statusesByDay: new Map(scheduledDoses.map((dose) => [toEpochDay(dose.date), dose.status])),
    weightsByDay: new Map(weights.map((entry) => [toEpochDay(entry.date), entry])),
    symptomsByDay: group(records.symptoms, (symptom) =>
      getLocalEpochDay(symptom.occurredAt, symptom.utcOffsetMinutes),
    ),
  };
}

export function calculatePeriodStatistics(
  index: RecordIndex,
  periodSpan: DaySpan,
  hasEnded: boolean,
): PeriodStatistics {
  const span = intersectSpans(periodSpan, index.rangeSpan);
  const dueStatuses = listValuesInSpan(index.statusesByDay, span).filter(
    (status) => status !== 'pending',
  );
  const symptomDays = listValuesInSpan(index.symptomsByDay, span);
  const untrackedSpan = intersectSpans(span, index.untrackedSpan);
  const untrackedDayCount = countSpanDays(untrackedSpan);
  const hasUntrackedSymptom = listValuesInSpan(index.symptomsByDay, untrackedSpan).length > 0;
  return {
    pausedDayCount: sum(index.pauseSpans, (pause) => countSpanDays(intersectSpans(pause, span))),
    untrackedDayCount,
    dueCount: dueStatuses.length,
    loggedCount: dueStatuses.filter((status) => status !== 'missed').length,
    weightChange: calculatePeriodWeightChange(index.weightsByDay, periodSpan, hasEnded),
    symptomDayCount: symptomDays.length,
    countedDayCount: countSpanDays(span) - (hasUntrackedSymptom ? 0 : untrackedDayCount),
    worstSeverity: max(symptomDays.flat(), (symptom) => symptom.severity) ?? null,
  };
}
