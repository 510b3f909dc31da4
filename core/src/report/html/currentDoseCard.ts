import { findMedicationProduct } from '../../catalog/index.ts';
import { addDays } from '../../dates/index.ts';
import { formatSchedule, MEDICATION_FORM_LABELS, type DosePause } from '../../doses/index.ts';
import { formatPeriodLength } from '../../escalation/index.ts';
import { formatDose } from '../../numbers/index.ts';
import type { DoseLevel } from '../../records/index.ts';
import type { Report } from '../data/buildReport.ts';
import type { DoseSection } from '../data/doseSection.ts';
import { NONE_RECORDED } from '../layout/blocks.ts';
import { TEXT_STYLES } from '../layout/metrics.ts';
import { truncateText } from '../layout/textMetrics.ts';
import type { CardText } from './CardText.ts';
import {
  appendPauseReason,
  findMedication,
  formatFullDate,
  formatMedicationName,
} from '../formatValues.ts';

const MAX_MEDICATION_NAME_WIDTH = 150;

type Dose = Pick<DoseLevel, 'medicationId' | 'amountMg'>;

function formatShortName(doses: DoseSection, { medicationId }: Dose): string {
  const name = formatMedicationName(doses, medicationId);
  return truncateText(name, MAX_MEDICATION_NAME_WIDTH, TEXT_STYLES.prose);
}

function formatDoseHeadline(doses: DoseSection, level: DoseLevel): string {
  // A long name wraps, and the amount must not be separated from its unit.
  return `${formatShortName(doses, level)} ${formatDose(level.amountMg).replace(' ', '\u00A0')}`;
}

/** Names the medication only when it differs from the current one. */
function formatOtherDose(doses: DoseSection, dose: Dose): string {
  const amount = formatDose(dose.amountMg);
  const isCurrentMedication = dose.medicationId === doses.periods.at(-1)?.level.medicationId;
  return isCurrentMedication ? amount : `${amount} ${formatShortName(doses, dose)}`;
}

function formatCurrentPause({ range, createdDate }: Report, pause: DosePause): string {
  const { startDate, endDate } = pause;
  const start = startDate < range.startDate ? 'before this period' : formatFullDate(startDate);
  const text = appendPauseReason(`Paused since ${start}`, pause);
  const hasPlannedEnd = endDate !== null && range.endDate === createdDate;
  return hasPlannedEnd ? `${text}, resumes ${formatFullDate(addDays(endDate, 1))}` : text;
}

function formatRegimen(doses: DoseSection, level: DoseLevel): string {
  const medication = findMedication(doses, level.medicationId);
  const product = [
    findMedicationProduct(medication?.productId ?? null)?.ingredient,
    medication && MEDICATION_FORM_LABELS[medication.form].toLowerCase(),
  ];
  return [
    product.filter(Boolean).join(' '),
    doses.currentSchedule && formatSchedule(doses.currentSchedule),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns null when the planned schedule only resumes the current one. */
function formatPlannedSchedule({ currentSchedule, plannedSchedule }: DoseSection): string | null {
  if (!plannedSchedule) return null;
  const text = formatSchedule(plannedSchedule);
  if (currentSchedule && formatSchedule(currentSchedule) === text) return null;
  return `Planned: ${text} from ${formatFullDate(plannedSchedule.startDate)}`;
}

export function formatCurrentDoseCard(report: Report, doses: DoseSection): CardText {
  const { lastDose, nextLevel, currentPause, plannedPause } = doses;
  const { range, createdDate } = report;
  const period = doses.periods.at(-1);
  const title = range.endDate < createdDate ? 'At period end' : 'Current dose';
  return {
    title: currentPause ? `${title}: paused` : title,
    headline: period ? formatDoseHeadline(doses, period.level) : NONE_RECORDED,
    lines: [
      currentPause && formatCurrentPause(report, currentPause),
      period && formatRegimen(doses, period.level),
      period &&
        `Since ${formatFullDate(period.startDate)} (${formatPeriodLength(period.dayCount)})`,
      lastDose?.log
        ? `Last dose ${formatOtherDose(doses, lastDose.log)}, ${formatFullDate(lastDose.date)}`
        : 'No dose logged in this period',
      nextLevel &&
        `${nextLevel.startDate > createdDate ? 'Planned' : 'Later'}: ${formatOtherDose(doses, nextLevel)} from ${formatFullDate(nextLevel.startDate)}`,
      formatPlannedSchedule(doses),
      plannedPause &&
        appendPauseReason(
          `Planned: pause from ${formatFullDate(plannedPause.startDate)}`,
          plannedPause,
        ),
    ],
  };
}
