import {
  findConflictingDoseLog,
  formatDose,
  toSaveWrite,
  type DoseLog,
  type RecordWrite,
} from '@evenstep/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { listDoseTimes } from '../../db/doseLogs.ts';
import { findRecord, listRecords } from '../../db/records.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useSession, useWriteRecords } from '../session/index.ts';
import { useTimeFormat } from '../time/index.ts';
import { newDoseLogStore } from './newDoseLogStore.ts';

export type UnsavedDoseLog = Omit<DoseLog, 'updatedAt'>;

interface DoseLogWriter {
  /** Asks "Log another dose?" when `log` repeats a logged one. */
  confirmRepeatedDose(log: UnsavedDoseLog): Promise<boolean>;
  saveDoseLog(log: UnsavedDoseLog, additionalWrites?: RecordWrite[]): boolean;
}

/** The steps that one-tap logging and the dose sheet share. */
export function useDoseLogWriter(): DoseLogWriter {
  const { database } = useSession();
  const { crashReporter, getNow } = useServices();
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();
  const { formatDayAndTime } = useTimeFormat();

  return {
    async confirmRepeatedDose(newLog) {
      const schedules = listRecords(database, 'doseSchedule');
      const conflict = findConflictingDoseLog({
        schedules,
        doseLogs: listDoseTimes(database),
        newLog,
      });
      const lastLog = conflict && findRecord(database, 'doseLog', conflict.id);
      if (!lastLog) return true;
      return dialogs.confirmAction({
        title: 'Log another dose?',
        message: `You already logged ${formatDose(lastLog.amountMg)} (${formatDayAndTime(lastLog.takenAt, lastLog.utcOffsetMinutes)}).`,
        confirmLabel: 'Log another',
      });
    },
    saveDoseLog(log, additionalWrites = []) {
      const isNewLog = findRecord(database, 'doseLog', log.id) === null;
      if (!writeRecords([toSaveWrite('doseLog', log), ...additionalWrites])) return false;

      newDoseLogStore.setState({
        newLog: isNewLog ? { id: log.id, savedAtMs: getNow().getTime() } : null,
      });
      notificationAsync(NotificationFeedbackType.Success).catch(crashReporter.recordError);
      AccessibilityInfo.announceForAccessibility(`Dose logged: ${formatDose(log.amountMg)}`);
      return true;
    },
  };
}
