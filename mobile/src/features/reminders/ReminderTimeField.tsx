import {
  createReminderTimeWrites,
  formatDate,
  getDeviceDate,
  getDeviceTime,
  getPrescription,
  planReminders,
  toDeviceDateTime,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { doseLoggingQuery } from '../../db/treatment.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { PickerField } from '../forms/PickerField.tsx';
import { useQuery, useSession, useWriteRecords } from '../session/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import { reminderPermissionSetting } from './reminderSettings.ts';

/** Saves each change at once. */
export function ReminderTimeField(): ReactNode {
  const { getNow } = useServices();
  const { accountId } = useSession();
  const today = useToday();
  const { formatClockTime } = useTimeFormat();
  const writeRecords = useWriteRecords();
  const context = useQuery(doseLoggingQuery);
  const isPermitted = useQuery(reminderPermissionSetting)?.status === 'granted';

  const { reminderTime } = getPrescription(context, today).medication;
  const [nextReminder] = planReminders({ ...context, accountId, now: getNow() });
  const nextReminderText = nextReminder
    ? `Next reminder: ${formatDate(getDeviceDate(new Date(nextReminder.fireAt)), 'longWeekday')}`
    : 'No reminders while no dose is scheduled.';

  function saveTime(time: Date): void {
    writeRecords(
      createReminderTimeWrites({ treatment: context, reminderTime: getDeviceTime(time), today }),
    );
  }

  return (
    <PickerField
      mode="time"
      label="Reminder time"
      hint={isPermitted ? nextReminderText : undefined}
      value={toDeviceDateTime(today, reminderTime)}
      valueText={formatClockTime(reminderTime)}
      onChange={saveTime}
    />
  );
}
