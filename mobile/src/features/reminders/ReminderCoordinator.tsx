import { useEffect, useMemo, type ReactNode } from 'react';
import { doseLoggingQuery } from '../../db/treatment.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useSession } from '../session/index.ts';
import { useForegroundListener } from '../time/index.ts';
import { createReminderReconciler } from './reminderReconciler.ts';
import { reminderPermissionSetting, remindersEnabledSetting } from './reminderSettings.ts';
import { usePermissionMonitor } from './useReminderPermission.ts';
import { useReminderResponses } from './useReminderResponses.ts';

const PLAN_SOURCES = [
  ...doseLoggingQuery.sources,
  ...remindersEnabledSetting.sources,
  ...reminderPermissionSetting.sources,
];

/** Keeps the system's pending reminders current, and handles the user's responses to them. */
export function ReminderCoordinator(): ReactNode {
  const services = useServices();
  const session = useSession();
  const requestReconcile = useMemo(
    () => createReminderReconciler(services, session),
    [services, session],
  );

  useEffect(() => {
    requestReconcile();
    return session.sourceVersions.subscribe((versions, previousVersions) => {
      if (PLAN_SOURCES.some((source) => versions[source] !== previousVersions[source])) {
        requestReconcile();
      }
    });
  }, [session, requestReconcile]);

  useForegroundListener(requestReconcile);
  usePermissionMonitor();
  useReminderResponses();
  return null;
}
