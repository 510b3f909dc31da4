import { getLocalDate, MS_PER_MINUTE, type LocalDate } from '../dates/index.ts';
import {
  findLatestDoseLog,
  findPauseOnDate,
  getDoseOverview,
  type TimedDoseLog,
  suggestInjectionSite,
  type DosePause,
} from '../doses/index.ts';
import type { DoseLog, InjectionSite, Medication } from '../records/index.ts';
import { getPrescription, type Prescription, type Treatment } from './treatment.ts';

const NIGHT_LOG_DISPLAY_DURATION_MS = 3 * 60 * MS_PER_MINUTE;

export type NextDoseState = 'upcoming' | 'due' | 'overdue' | 'paused' | 'unscheduled';

export interface NextDose {
  state: NextDoseState;
  date: LocalDate | null;
  streak: number;
  /** What a log made today records. */
  current: Prescription;
  /** What applies on `date`. It differs from `current` when a planned level starts before then. */
  next: Prescription;
  /** True when the next dose is the first at a new amount or of a new medication. */
  isFirstAtLevel: boolean;
  suggestedSite: InjectionSite | null;
  lastLog: DoseLog | null;
  /** The medication of `lastLog`, or the current one. */
  lastMedication: Medication;
  /** `lastLog`, when it is dated today. */
  todayLog: DoseLog | null;
  pause: DosePause | null;
}

function getState(
  date: LocalDate | null,
  pause: DosePause | null,
  today: LocalDate,
): NextDoseState {
  if (pause) return 'paused';
  if (date === null) return 'unscheduled';
  if (date === today) return 'due';
  return date < today ? 'overdue' : 'upcoming';
}

type Dose = Pick<DoseLog, 'medicationId' | 'amountMg'>;

function isSameDose(first: Dose, second: Dose): boolean {
  return first.medicationId === second.medicationId && first.amountMg === second.amountMg;
}

interface NextDoseContext extends Treatment {
  enabledSites: readonly InjectionSite[];
  /** The time of every log. */
  doseTimes: readonly TimedDoseLog[];
  /** At least the latest log, and the latest log at each site. */
  doseLogs: DoseLog[];
}

export function getNextDose(context: NextDoseContext, today: LocalDate): NextDose {
  const { schedules, doseTimes, doseLogs } = context;
  const { streak, nextDoseDate: date } = getDoseOverview({ schedules, doseLogs: doseTimes, today });
  const pause = findPauseOnDate({ schedules, date: today });
  const current = getPrescription(context, today);
  const next = date !== null && date > today ? getPrescription(context, date) : current;
  const lastLog = findLatestDoseLog(doseLogs);
  const lastLogDate = lastLog && getLocalDate(lastLog.takenAt, lastLog.utcOffsetMinutes);
  const hasLogAtLevel = lastLogDate !== null && lastLogDate >= next.level.startDate;

  return {
    state: getState(date, pause, today),
    date,
    streak,
    current,
    next,
    isFirstAtLevel:
      date !== null && !hasLogAtLevel && !isSameDose(lastLog ?? current.level, next.level),
    suggestedSite: current.medication.form === 'injection' ? suggestInjectionSite(context) : null,
    lastLog,
    lastMedication:
      context.medications.find(({ id }) => id === lastLog?.medicationId) ?? current.medication,
    // After westward travel, the last log can be dated after today.
    todayLog: lastLogDate !== null && lastLogDate >= today ? lastLog : null,
    pause,
  };
}

/**
 * Returns the log that Today shows instead of the next dose. A log before 03:00 can count for
 * yesterday and leave a dose due; it is then shown for 3 hours, so that no second dose is prompted.
 */
export function findDisplayedDoseLog({ todayLog, state }: NextDose, now: Date): DoseLog | null {
  if (!todayLog || state !== 'due') return todayLog;
  const ageMs = now.getTime() - Date.parse(todayLog.takenAt);
  return ageMs < NIGHT_LOG_DISPLAY_DURATION_MS ? todayLog : null;
}
