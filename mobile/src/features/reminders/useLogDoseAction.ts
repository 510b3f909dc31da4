import {
  formatDate,
  getDeviceDate,
  getReminderDate,
  toDeleteWrite,
  type ReminderOccurrence,
} from '@evenstep/core';
import { listDoseTimes } from '../../db/doseLogs.ts';
import { findRecord } from '../../db/records.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { openDoseSheet } from '../doses/openDoseSheet.ts';
import { useDoseLogWriter } from '../doses/useDoseLogWriter.ts';
import { useOneTapDose } from '../doses/useOneTapDose.ts';
import { useSession, useWriteRecords } from '../session/index.ts';

/** Returns the function that runs a reminder's "Log dose" action. */
export function useLogDoseAction(): (reminder: ReminderOccurrence) => Promise<void> {
  const { getNow } = useServices();
  const { database, syncEngine, signal } = useSession();
  const dialogs = useDialogs();
  const logCurrentDose = useOneTapDose();
  const { confirmRepeatedDose } = useDoseLogWriter();
  const writeRecords = useWriteRecords();

  // On a later date, the action can mean a dose taken now or one that was taken and not logged.
  async function requestDoseTime(reminder: ReminderOccurrence): Promise<'now' | 'earlier' | null> {
    if (getReminderDate(reminder) >= getDeviceDate(getNow())) return 'now';
    return dialogs.requestChoice({
      title: 'When did you take it?',
      message: `That reminder was for your dose on ${formatDate(reminder.doseDate, 'longWeekday')}.`,
      choices: [
        { label: 'Cancel', value: null, style: 'cancel' },
        { label: 'Earlier', value: 'earlier' },
        { label: 'Just now', value: 'now' },
      ],
    });
  }

  /** The log precedes the first pull, so "Log another dose?" is checked again after that pull. */
  async function logAndRecheckDose(): Promise<void> {
    const logId = await logCurrentDose();
    if (!logId) return;

    const logCount = listDoseTimes(database).length;
    await syncEngine.requestSync();
    if (signal.aborted || listDoseTimes(database).length <= logCount) return;

    const log = findRecord(database, 'doseLog', logId);
    if (log && !(await confirmRepeatedDose(log))) writeRecords([toDeleteWrite('doseLog', logId)]);
  }

  return async (reminder) => {
    const doseTime = await requestDoseTime(reminder);
    if (doseTime === 'earlier') openDoseSheet({ date: reminder.doseDate });
    if (doseTime === 'now') await logAndRecheckDose();
  };
}
