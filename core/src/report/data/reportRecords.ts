import { sort } from 'd3-array';
import { getLocalDate, isDateInRange, type DateRange, type LocalDate } from '../../dates/index.ts';
import { listDailyNutrition, type DailyNutrition } from '../../food/index.ts';
import type {
  AccountRecords,
  DoseLog,
  HealthDaily,
  Profile,
  Symptom,
  WeightEntry,
} from '../../records/index.ts';
import { listDailyWeights } from '../../weight/index.ts';
import type { ReportSection } from '../reportForm.ts';

type WholeHistoryType = 'medication' | 'doseSchedule' | 'doseLevel' | 'doseLog' | 'weightEntry';
/** Records of these types are needed only for the report's range. */
type RangeType = 'symptom' | 'meal' | 'foodItem' | 'healthDaily';

export type ReportRecords = Pick<AccountRecords, WholeHistoryType | RangeType> & {
  profile: Profile;
};

/** The records inside a range, oldest first. */
interface SectionRecords {
  doses: DoseLog[];
  weight: WeightEntry[];
  symptoms: Symptom[];
  nutrition: DailyNutrition[];
  health: HealthDaily[];
}

function hasMetric({ steps, sleepMinutes, hrvMs, restingHr }: HealthDaily): boolean {
  return (steps ?? sleepMinutes ?? hrvMs ?? restingHr) !== null;
}

export function selectSectionRecords(records: ReportRecords, range: DateRange): SectionRecords {
  const isInRange = ({ date }: { date: LocalDate }): boolean => isDateInRange(date, range);
  const doseLogs = records.doseLog.filter((log) =>
    isDateInRange(getLocalDate(log.takenAt, log.utcOffsetMinutes), range),
  );
  const symptoms = records.symptom.filter((symptom) =>
    isDateInRange(getLocalDate(symptom.occurredAt, symptom.utcOffsetMinutes), range),
  );
  return {
    doses: sort(doseLogs, (log) => log.takenAt),
    weight: listDailyWeights(records.weightEntry.filter(isInRange)),
    symptoms: sort(symptoms, (symptom) => symptom.occurredAt),
    nutrition: listDailyNutrition({ meals: records.meal, foodItems: records.foodItem }).filter(
      isInRange,
    ),
    health: sort(records.healthDaily.filter(isInRange).filter(hasMetric), (day) => day.date),
  };
}

/** Counts logs, weigh-ins and symptoms, and the days that have nutrition or health data. */
export function countSectionRecords(
  records: ReportRecords,
  range: DateRange,
): Record<ReportSection, number> {
  const { doses, weight, symptoms, nutrition, health } = selectSectionRecords(records, range);
  return {
    doses: doses.length,
    weight: weight.length,
    symptoms: symptoms.length,
    nutrition: nutrition.length,
    health: health.length,
  };
}
