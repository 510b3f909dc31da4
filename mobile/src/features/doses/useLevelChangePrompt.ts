import {
  formatDose,
  formatShortDate,
  getDoseLevelId,
  getLocalDate,
  getPrescription,
  toSaveWrite,
  type RecordWrite,
  type Treatment,
} from '@evenstep/core';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useToday } from '../time/index.ts';
import type { UnsavedDoseLog } from './useDoseLogWriter.ts';

/**
 * Returns a function that asks whether an amount that differs from the level is the new dose. It
 * resolves to the level writes to save with the log, or to null when the user cancels.
 */
export function useLevelChangePrompt(
  treatment: Treatment,
): (log: UnsavedDoseLog) => Promise<RecordWrite[] | null> {
  const dialogs = useDialogs();
  const today = useToday();

  return async ({ medicationId, amountMg, takenAt, utcOffsetMinutes }) => {
    const startDate = getLocalDate(takenAt, utcOffsetMinutes);
    const { level } = getPrescription(treatment, startDate);
    if (level.medicationId !== medicationId || level.amountMg === amountMg) return [];

    const replacesLevel = level.startDate === startDate;
    const effectText = replacesLevel
      ? 'replaces it'
      : `starts on ${formatShortDate(startDate, today)}`;
    const answer = await dialogs.requestChoice({
      title: `Is ${formatDose(amountMg)} your new dose?`,
      message: `Your recorded dose is ${formatDose(level.amountMg)}. A new dose ${effectText}.`,
      choices: [
        { label: 'Cancel', value: null, style: 'cancel' },
        { label: 'Just this once', value: 'once' },
        { label: 'This is my new dose', value: 'newLevel' },
      ],
    });
    if (answer === null) return null;
    if (answer === 'once') return [];

    const newLevel = replacesLevel
      ? { ...level, amountMg }
      : { medicationId, amountMg, startDate, changeReason: null, note: null };
    return [toSaveWrite('doseLevel', { ...newLevel, id: getDoseLevelId(newLevel) })];
  };
}
