import {
  getLocalDate,
  type DoseLog,
  type Medication,
  type RecordFields,
  type Treatment,
} from '@evenstep/core';
import { useRecordId } from '../forms/index.ts';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';
import { useDoseLogWriter } from './useDoseLogWriter.ts';
import { useLevelChangePrompt } from './useLevelChangePrompt.ts';

/** Returns a function that asks the questions that the sheet's values raise, and then saves them. */
export function useDoseSubmission(
  treatment: Treatment,
  editedLog: DoseLog | null,
): (fields: RecordFields<'doseLog'>, medication: Medication) => Promise<boolean> {
  const id = useRecordId(editedLog?.id);
  const confirmStrength = useStrengthConfirmation();
  const requestLevelWrites = useLevelChangePrompt(treatment);
  const { confirmRepeatedDose, saveDoseLog } = useDoseLogWriter();

  return async (fields, medication) => {
    const log = { id, ...fields };
    // An edit is asked only about what it changes.
    const isNewAmount = log.amountMg !== editedLog?.amountMg;
    const isNewDate =
      !editedLog ||
      getLocalDate(log.takenAt, log.utcOffsetMinutes) !==
        getLocalDate(editedLog.takenAt, editedLog.utcOffsetMinutes);

    if (isNewAmount && !(await confirmStrength({ ...medication, amountMg: log.amountMg })))
      return false;
    if (isNewDate && !(await confirmRepeatedDose(log))) return false;

    const levelWrites = isNewAmount ? await requestLevelWrites(log) : [];
    return levelWrites !== null && saveDoseLog(log, levelWrites);
  };
}
