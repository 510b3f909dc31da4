import { MAX_REMINDER_COUNT, parseReminderId } from '@evenstep/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { ReminderResponse } from '../../services/reminders/Reminders.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useSaveSetting, useSession } from '../session/index.ts';
import { handledReminderIdsSetting } from './reminderSettings.ts';
import { useLogDoseAction } from './useLogDoseAction.ts';

function showToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Shows Today when the user taps a reminder, and runs its "Log dose" action at most once. */
export function useReminderResponses(): void {
  const { reminders, crashReporter } = useServices();
  const { accountId, database, signal } = useSession();
  const saveHandledIds = useSaveSetting(handledReminderIdsSetting);
  const runLogDoseAction = useLogDoseAction();

  const handleResponse = useEffectEvent(async ({ reminderId, action }: ReminderResponse) => {
    const reminder = parseReminderId(reminderId, accountId);
    if (!reminder || signal.aborted) return;
    const handledIds = handledReminderIdsSetting.loadResult(database);
    if (handledIds.includes(reminderId)) return;

    showToday();
    if (action !== 'logDose') return;
    // The id is stored before the first await, so that a repeated response finds it.
    if (!saveHandledIds([...handledIds, reminderId].slice(-MAX_REMINDER_COUNT))) return;
    // On Android an action button does not dismiss its notification.
    await Promise.all([runLogDoseAction(reminder), reminders.cancelReminders([reminderId])]);
  });

  useEffect(
    () =>
      reminders.addResponseListener((response) => {
        handleResponse(response).catch(crashReporter.recordError);
      }),
    [reminders, crashReporter],
  );
}
