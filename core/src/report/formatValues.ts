import {
  formatDate,
  formatTime,
  getLocalTime,
  type Instant,
  type LocalDate,
} from '../dates/index.ts';
import { PAUSE_REASON_LABELS, type DosePause } from '../doses/index.ts';
import { formatSignedNumber } from '../numbers/index.ts';
import type { Medication, UnitSystem } from '../records/index.ts';
import type { WeightLoss } from '../weight/index.ts';
import type { DoseSection } from './data/doseSection.ts';
import { collapseWhitespace } from './layout/textMetrics.ts';

export const NO_VALUE = '–';

export function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'monthDayYear');
}

export function formatRecordTime(
  instant: Instant,
  utcOffsetMinutes: number,
  uses24HourClock: boolean,
): string {
  return formatTime(getLocalTime(instant, utcOffsetMinutes), uses24HourClock);
}

/** Returns `86.7 kg`, or `191.1 lb (86.7 kg)` because prescribers chart in kg. */
export function formatWithKilograms(
  formatValue: (valueKg: number, unitSystem: UnitSystem) => string,
  valueKg: number,
  unitSystem: UnitSystem,
  separator = ' ',
): string {
  const metricText = formatValue(valueKg, 'metric');
  if (unitSystem === 'metric') return metricText;
  return `${formatValue(valueKg, unitSystem)}${separator}(${metricText})`;
}

/** Returns `−8.7%` for a loss. */
export function formatPercentChange({ lossPercent }: WeightLoss): string {
  return `${formatSignedNumber(-lossPercent, 1)}%`;
}

export function appendPauseReason(text: string, { reason }: DosePause): string {
  return reason === 'other' ? text : `${text} (${PAUSE_REASON_LABELS[reason].toLowerCase()})`;
}

export function findMedication(doses: DoseSection, medicationId: string): Medication | undefined {
  return doses.medications.find(({ id }) => id === medicationId);
}

export function formatMedicationName(doses: DoseSection, medicationId: string): string {
  // A paged pull can deliver a level or a log before its medication.
  return collapseWhitespace(findMedication(doses, medicationId)?.name ?? 'Medication');
}
