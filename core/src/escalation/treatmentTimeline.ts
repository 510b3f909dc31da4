import { sort } from 'd3-array';
import { formatShortDate, type LocalDate } from '../dates/index.ts';
import { getPrescription } from '../doseLogging/index.ts';
import {
  findPauseOnDate,
  formatSchedule,
  listPauses,
  PAUSE_REASON_LABELS,
} from '../doses/index.ts';
import { formatDose } from '../numbers/index.ts';
import { findFirstSchedule } from './scheduleEdits.ts';
import { isPause, listScheduleEvents } from './scheduleEvents.ts';
import {
  findNearestSchedule,
  isTrackedFromStart,
  listMedicationCourses,
  type TreatmentHistory,
} from './treatmentHistory.ts';

export interface TreatmentChange {
  kind: 'medication' | 'schedule' | 'pause';
  /** The medication's id, or the id of the schedule that stores the change. */
  id: string;
  date: LocalDate;
  title: string;
  detail: string;
}

/** Returns every start, switch, schedule change, pause and resumption, newest first. */
export function listTreatmentChanges(history: TreatmentHistory): TreatmentChange[] {
  const changes: TreatmentChange[] = [];
  const switchScheduleIds = new Set<string>();
  const isPlanned = (date: LocalDate): boolean => date > history.today;

  for (const course of listMedicationCourses(history)) {
    const { medication, levels, startDate: date, previous } = course;
    const schedule =
      previous && isTrackedFromStart(history, course) && findFirstSchedule(history, medication.id);
    if (schedule) switchScheduleIds.add(schedule.id);
    const switchVerb = isPlanned(date) ? 'Switching to' : 'Switched to';
    const title = `${previous ? switchVerb : 'Started'} ${medication.name}`;
    const dose = formatDose(levels[0].amountMg);
    const detail = schedule ? `${dose} · ${formatSchedule(schedule)}` : dose;
    changes.push({ kind: 'medication', id: medication.id, date, title, detail });
  }

  const events = listScheduleEvents(history.schedules);
  for (const [index, event] of events.entries()) {
    if (event.kind === 'stop' || switchScheduleIds.has(event.id)) continue;
    const date = event.startDate;
    let title = index === 0 ? 'First schedule' : 'New schedule';
    if (isPause(events[index - 1])) title = isPlanned(date) ? 'Resuming' : 'Resumed';
    changes.push({ kind: 'schedule', id: event.id, date, title, detail: formatSchedule(event) });
  }

  for (const { scheduleId: id, startDate: date, reason } of listPauses(history.schedules)) {
    const title = isPlanned(date) ? 'Pausing' : 'Paused';
    changes.push({ kind: 'pause', id, date, title, detail: PAUSE_REASON_LABELS[reason] });
  }
  return sort(changes, ({ date }) => date).reverse();
}

/** Returns `Zepbound 5 mg · Mondays · since Nov 9`, or `Zepbound 5 mg · paused since Nov 23`. */
export function formatTreatmentStatus(history: Omit<TreatmentHistory, 'doseLogs'>): string {
  const { schedules, today } = history;
  const { medication, level } = getPrescription(history, today);
  const dose = `${medication.name} ${formatDose(level.amountMg)}`;
  const pause = findPauseOnDate({ schedules, date: today });
  if (pause) return `${dose} · paused since ${formatShortDate(pause.startDate, today)}`;

  const schedule = findNearestSchedule(history);
  // Non-breaking spaces keep the date on one line.
  const since = `since ${formatShortDate(level.startDate, today)}`.replaceAll(' ', '\u00A0');
  return [dose, schedule && formatSchedule(schedule), since].filter(Boolean).join(' · ');
}
